export const home = {
  recordHint: 'Works with or without a connection',
  today: { company: 'Lost today', own: 'Yours today' },
  recent: 'Recent losses',
  seeAll: 'See all',
  steps: {
    items: { title: 'Add your items', text: 'Start with what you lose most' },
    import: { title: 'Import a spreadsheet', text: 'Your whole catalogue, from CSV or Excel' },
  },
};
