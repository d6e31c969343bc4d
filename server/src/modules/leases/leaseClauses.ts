import { formatLongDate } from '../../documents/pdf.ts'
import type { LeaseTerms } from '../../rules/leases.ts'
import { formatPesos } from '../../rules/money.ts'

type Clause = [heading: string, text: string]

function getDepositText(depositPhp: number): string {
  if (depositPhp === 0) return 'No security deposit is required.'
  return `The Landlord holds ${formatPesos(depositPhp)} as a security deposit. It answers only for unpaid rent, unpaid utilities and damage beyond ordinary wear and tear. The Landlord returns the balance, with any interest that the law requires and a list of the deductions, when the Tenant has moved out and the final bills are known.`
}

/** The standard clauses of a generated lease, in order. */
export function getLeaseClauses(terms: LeaseTerms): Clause[] {
  return [
    [
      'Term',
      `The Landlord leases the premises described above to the Tenant from ${formatLongDate(terms.startDate)} to ${formatLongDate(terms.endDate)}, both days included. The parties may renew by signing a new lease.`
    ],
    [
      'Rent',
      `The Tenant pays ${formatPesos(terms.rentPhp)} a month, on or before day ${terms.dueDay} of each month. The rent does not increase during the term. The Landlord acknowledges each payment in writing.`
    ],
    ['Security deposit', getDepositText(terms.depositPhp)],
    [
      'Utilities',
      'Utilities and other charges that the parties have not agreed to include in the rent are billed to the Tenant in an itemized statement.'
    ],
    [
      'Use of the premises',
      "The Tenant uses the premises as a residence, follows the house rules, and does not sublease, assign this lease or make alterations without the Landlord's written consent."
    ],
    [
      'Repairs and entry',
      'The Landlord keeps the premises fit to live in and makes necessary repairs. The Tenant keeps them clean, reports damage promptly, and pays for damage that the Tenant or their guests cause. Except in an emergency, the Landlord gives reasonable notice before entering.'
    ],
    [
      'Ending the lease',
      'This lease ends on its last day, earlier by agreement of both parties, or on a ground that the law allows. The Tenant then returns the premises and keys in the condition received, apart from ordinary wear and tear.'
    ],
    [
      'Governing law',
      'Philippine law governs this lease, including the Rent Control Act of 2009 (Republic Act No. 9653) where it applies. The parties agree that their electronic signatures bind them under the Electronic Commerce Act of 2000 (Republic Act No. 8792).'
    ]
  ]
}
