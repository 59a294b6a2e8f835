import type { Messages } from '../en';

export const home: Messages['home'] = {
  recordHint: 'Funciona com ou sem conexão',
  today: { soFar: '{{losses}} até aqui', company: 'Perdas de hoje', own: 'As suas de hoje' },
  recent: 'Perdas recentes',
  seeAll: 'Ver todas',
  shortcuts: {
    closing: 'Dê baixa em vários itens de uma vez',
    find: 'Encontrar uma perda',
    findText: 'Por item, data, setor ou motivo',
  },
  steps: {
    items: { title: 'Cadastre seus itens', text: 'Comece pelos que mais se perdem' },
    import: { title: 'Importe uma planilha', text: 'O catálogo inteiro, de CSV ou Excel' },
  },
};
