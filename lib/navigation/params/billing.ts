export type BillingParams = {
  Bill: { billId: string }
}
