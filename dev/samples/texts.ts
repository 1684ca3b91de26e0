export const buildLoanBody = (monthly: string, months: string): string => `# The loan
Marta Okafor lends Jonas Lindqvist €3,000, paid by bank transfer within five days of the last signature.

# Repayment
Jonas repays ${monthly} on the first day of each month, for ${months} months. No interest is due.

# Late payment
If a payment is more than 30 days late, the whole balance falls due.

# Early repayment
Jonas may repay any part early, at no cost, by telling Marta in writing.`;

export const FLAT_SHARE = `# The flat
Jonas Lindqvist, Marta Okafor and Théo Bernard share the flat at 14 Mill Road.

# Rent and bills
Each pays a third of the rent and of every bill into the shared account by the 25th of the month.

# Living together
## Guests
A guest who stays more than four nights in a row needs everyone's agreement.
## Quiet
The flat is quiet from 23:00 to 07:00 on weekdays.

# Leaving
Anyone may leave on two months' written notice, and gets their share of the deposit back when a replacement moves in.`;

export const CAR_SALE = `# The car
Marta Okafor sells Sam Whitlock her blue 2016 hatchback, with 94,200 km on the clock and two keys.

# Price
Sam pays €5,400 by bank transfer before the keys are handed over.

# Condition
The car is sold as seen. Sam has driven it and knows of the dent in the rear left door.`;

export const DOG_SITTING = `# The stay
Priya Raman looks after Marta Okafor's dog, Biscuit, for ten days in March.

# Costs
Marta provides the food, and repays any vet's bill within a week.`;

export const buildShortBody = (clause: string): string =>
  `# What is agreed\n${clause}\n\n# Ending it\nEither side may end this with a week's notice.`;
