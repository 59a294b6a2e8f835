import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  preferences: 'Preferências',
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Escuro' },
  language: 'Idioma',
  deviceLanguage: 'Automático',
  account: 'Conta',
  name: 'Nome de exibição',
  nameText: 'Aparece nas perdas que você registra',
  changePassword: 'Alterar senha',
  passwordText: 'Desconecta seus outros aparelhos',
  noPasswordText: 'Por enquanto você entra com um código',
  gettingStarted: 'Primeiros passos',
  gettingStartedText: 'Os quatro passos',
  companyDetails: 'Dados da empresa',
  currencyWarning: 'Os valores já registrados não são convertidos.',
  switchCompany: 'Trocar de empresa',
  deleteAccount: {
    action: 'Excluir conta',
    text: 'Seu e-mail, nome e senha são apagados na hora, e você sai de todas as empresas. As perdas que você registrou continuam nos totais como “Ex-membro”. Não é possível desfazer.',
    unsent_one: '1 registro deste aparelho não foi enviado e será perdido.',
    unsent_other: '{{count, number}} registros deste aparelho não foram enviados e serão perdidos.',
    confirmField: 'Digite seu e-mail para confirmar',
    confirm: 'Excluir minha conta',
    done: 'Sua conta foi excluída',
  },
};
