export const capture = {
  camera: {
    titles: { denied: 'The camera is not allowed', unavailable: 'The camera is not available' },
    advice: {
      denied:
        'The camera photographs losses and scans barcodes. Allow it in your phone’s settings. You can still save a loss without it.',
      deniedInBrowser:
        'To allow it, open this site’s settings from the icon beside the address, turn on Camera and try again. You can still save a loss without it.',
      unavailable:
        'This device has no camera, or another app is using it. You can still save a loss without it.',
    },
    openSettings: 'Open settings',
  },
  photo: {
    title: 'Photo',
    add: 'Add photo',
    take: 'Take photo',
    chooseFile: 'Choose a file',
    goWithout: 'Continue without a photo',
    view_one: 'View {{count}} photo',
    view_other: 'View {{count}} photos',
    position: 'Photo {{position}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    remove: 'Remove photo',
    waiting: 'Not sent yet',
    failed: 'Upload failed',
  },
  scan: {
    title: 'Scan barcode',
    hint: 'Hold the barcode inside the frame',
    typeInstead: 'Type it instead',
  },
  scale: {
    lead: 'Scales print the item and its weight or price inside the barcode, each make in its own way. Scan one of your labels and choose the layout that matches what is printed on it.',
    label: 'Label barcode',
    placeholder: '13 digits, starting with 2',
    notALabel: 'A scale label has 13 digits, starts with 2 and ends in a check digit.',
    layouts: 'Layout',
    names: {
      '2CCCCCCPPPPP': '6-digit code and weight',
      '20CCCCCPPPPP': '5-digit code and weight',
      '2CCCC0TTTTTT': '4-digit code and price',
    },
    none: 'No scale labels',
    noneText: 'Codes that start with 2 are ordinary barcodes',
    legend: 'C is the item’s SKU, P its weight in grams and T its price in cents.',
    noFit: 'This label does not fit',
    unknownItem: 'No item has SKU {{code}}',
    knownItem: '{{name}} (SKU {{code}})',
    needsSalePrice: 'Give the item a sale price to turn this into a quantity.',
    saved: 'Layout saved',
  },
};
