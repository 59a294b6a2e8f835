import type { Messages } from '../en';

export const auth: Messages['auth'] = {
  password: 'Senha',
  signIn: {
    lead: 'Registre suas perdas e reduza o prejuízo.',
    action: 'Entrar',
    offer: 'Já tenho uma conta',
  },
  signUp: {
    lead: 'Grátis por 7 dias, sem cartão.',
    action: 'Criar conta',
    offer: 'Criar uma conta',
  },
  company: {
    title: 'Sua empresa',
    lead: 'Seu teste de 7 dias começa agora.',
    name: 'Nome da empresa',
    businessType: 'Tipo de negócio',
    currency: 'Moeda',
    create: 'Criar empresa',
  },
  businessTypes: {
    supermarket: 'Supermercado',
    restaurant: 'Restaurante',
    bakery: 'Padaria',
    butcher: 'Açougue',
    distributor: 'Distribuidora',
    other: 'Outro',
  },
};
