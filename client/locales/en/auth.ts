export const auth = {
  password: 'Password',
  signIn: {
    lead: 'Record what you lose, and cut it.',
    action: 'Sign in',
    offer: 'I already have an account',
  },
  signUp: {
    lead: 'Free for 7 days. No card needed.',
    action: 'Create account',
    offer: 'Create an account',
  },
  company: {
    title: 'Your company',
    lead: 'Your 7-day trial starts now.',
    name: 'Company name',
    businessType: 'Business type',
    currency: 'Currency',
    create: 'Create company',
  },
  businessTypes: {
    supermarket: 'Supermarket',
    restaurant: 'Restaurant',
    bakery: 'Bakery',
    butcher: 'Butcher',
    distributor: 'Distributor',
    other: 'Other',
  },
};
