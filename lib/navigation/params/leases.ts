export type LeasesParams = {
  Lease: { leaseId: string }
  SignLease: { leaseId: string }
  RenewLease: { leaseId: string }
  IssueLease: { inquiryId: string }
  InviteTenant: { propertyId?: string } | undefined
  TenantInvitation: { token: string }
  /** Shows any PDF that the API serves to the signed-in user. */
  PdfViewer: { title: string; url: string; fileName: string }
}
