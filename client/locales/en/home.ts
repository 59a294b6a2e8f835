export const home = {
  recordHint: 'Works with or without a connection',
  today: { soFar: '{{losses}} so far', company: 'Lost today', own: 'Yours today' },
  recent: 'Recent losses',
  seeAll: 'See all',
  shortcuts: {
    closing: 'Write off many items at once',
    find: 'Find a loss',
    findText: 'By item, date, sector or reason',
  },
  steps: {
    items: { title: 'Add your items', text: 'Start with what you lose most' },
    import: { title: 'Import a spreadsheet', text: 'Your whole catalogue, from CSV or Excel' },
  },
};
