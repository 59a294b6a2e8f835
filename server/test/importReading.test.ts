import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { buildWorkbook } from './support/importFiles';
import { read } from './support/readImport';

const column = (header, cells, options?) =>
  read([`Name;${header}`, ...cells.map((cell, n) => `Item ${n};${cell}`)].join('\n'), options);

describe('a file as people save it', () => {
  const rows = [
    ['Código', 'Descrição', 'Unidade', 'Preço de custo', 'Categoria'],
    ['0071', 'Pão francês', 'Kg', '9.8', 'Padaria'],
    ['72', 'Açúcar, cristal', 'UN', '1204.5', 'Mercearia'],
    ['73', 'Leite não homogeneizado', 'litro', '4', 'Laticínios'],
  ];
  const expected = [
    { sku: '0071', name: 'Pão francês', unit: 'kg', unitCost: '9.80', category: 'Padaria' },
    { sku: '72', name: 'Açúcar, cristal', unit: 'un', unitCost: '1204.50', category: 'Mercearia' },
    { sku: '73', name: 'Leite não homogeneizado', unit: 'l', unitCost: '4.00' },
  ];
  const lines = (separator) =>
    rows.map((row) => row.map((cell) => (cell.includes(',') ? `"${cell}"` : cell)).join(separator));
  const clean = lines(';').join('\n');

  test.each(
    Object.entries({
      commas: lines(',').join('\n'),
      tabs: lines('\t').join('\r\n'),
      bars: lines('|').join('\r'),
      'spaces after separators': lines(', ').join('\n'),
      'mixed line ends': clean.replace('\n', '\r\n'),
      'a byte-order mark': `\ufeff${clean}`,
      'Windows-1252': iconv.encode(clean, 'cp1252'),
      'UTF-16': iconv.encode(clean, 'utf16'),
      'spaces after quotes': lines(';')
        .map((line) => `"${line.replaceAll('"', '').replaceAll(';', '" ;"')}" `)
        .join('\n'),
      'each line saved as one cell': lines(',')
        .map((line) => `"${line.replaceAll('"', '""')}"`)
        .join('\r\n'),
      'one line saved as one cell': lines(',')
        .map((line) => (line.includes('"') ? `"${line.replaceAll('"', '""')}"` : line))
        .join('\r\n'),
      'a rule under the header': clean.replace('\n', '\n---;---;---;---;---\n'),
      'a repeated header in capitals': `${clean}\n${lines(';')[0].toUpperCase()}`,
      'separate accents': clean.normalize('NFD'),
      'a title': `sep=;\nProdutos\nLoja: Centro, 06/01/2026\n\n${clean}`,
      'empty rows': `${lines(';').join('\n \n;;;;\n')}\n\n`,
      'a header on each page': `${clean}\n${lines(';')[0]}`,
      'a total': `${clean}\n;Total geral;;1218.30;`,
      'a total under every column': `${clean}\nTotal;;;1218.30;`,
      'capital headers': clean.replace(/.*/, (header) => header.toUpperCase()),
      'reais with commas': clean.replace('9.8', 'R$\u00a09,80').replace('1204.5', 'R$ 1.204,50'),
      'a workbook with a cover sheet': buildWorkbook(
        [['Exported on Monday']],
        [['Produtos'], [], rows[0], ...rows.slice(1).map((row) => row.with(3, Number(row[3])))],
      ),
    }),
  )('with %s gives the same items', async (_form, content) => {
    expect(await read(content)).toMatchObject({ items: expected, errors: [] });
  });

  test('an accent far down a long file decides its encoding', async () => {
    const text = `Name\n${'Plain white rice from the south, five kilograms\n'.repeat(5000)}Pão`;
    expect((await read(Buffer.from(text))).of('name').at(-1)).toBe('Pão');
    expect((await read(iconv.encode(text, 'cp1252'))).of('name').at(-1)).toBe('Pão');
  });

  test.each(['Baker’s loaf', 'Óleo', 'Ñame', 'MAÇÃ', 'Tea £1', '¡Ole! 5 µg', 'Nº 5 – Crème'])(
    'the only accents of a short Windows file, in %s, are read as they were typed',
    async (name) => {
      const file = await read(iconv.encode(`Name,Cost\n${name},1.50\nMilk,2.00\n`, 'cp1252'));
      expect(file).toMatchObject({ items: [{ name }, { name: 'Milk' }], warnings: [] });
    },
  );

  test.each([
    ['MS-DOS', (text) => iconv.encode(text, 'cp850')],
    ['an old Mac', (text) => iconv.encode(text, 'macroman')],
    ['a program that encoded it twice', (text) => iconv.decode(Buffer.from(text), 'cp1252')],
  ])('garbled accents from %s are pointed out', async (_source, save) => {
    for (const name of ['Pão', 'Café', 'Feijão preto']) {
      const file = await read(save(`Nome;Custo\nSal;1\n${name};2\n${name} bom;3`));
      expect(file.warnings).toEqual([[3, 'text_garbled']]);
    }
    await expect(read(save('Descrição;Custo\nSal;1'))).rejects.toThrow(/garbled.*CSV UTF-8/);
  });

  test('a list of names keeps the commas in them', async () => {
    const file = await read('Name\n"Milk 1,5 l"\n"Oil 0,9 l"');
    expect(file.of('name')).toEqual(['Milk 1,5 l', 'Oil 0,9 l']);
  });

  test('a sheet that is only a header gives way to one with items', async () => {
    const file = await read(buildWorkbook([rows[0]], [['Name'], ['Tea']]));
    expect(file).toMatchObject({ items: [{ name: 'Tea' }], warnings: [] });
  });

  test('a workbook’s other sheet of items is named in a warning', async () => {
    const file = await read(buildWorkbook([['Name'], ['Tea']], [['Notes'], ['None']], rows));
    expect(file).toMatchObject({ items: expected, warnings: [[1, 'sheet_skipped']] });
  });

  test('rows are numbered as a spreadsheet shows them', async () => {
    const file = await read('Title\n\nName,Cost,Notes\nMilk,1,"two\nlines"\n\n,2,\nTea,cheap,');
    expect(file.errors).toEqual([
      [6, 'name_missing'],
      [7, 'cost_invalid'],
    ]);
  });

  test('a stray separator or quote refuses its row and moves no figure', async () => {
    const file = await read('Name,Cost\nMilk,4,50\n"Hose,3\nPipe 1",5\nTape 2" wide,6');
    expect(file.errors).toEqual([
      [2, 'row_broken'],
      [3, 'row_broken'],
    ]);
    expect(file.items).toMatchObject([{ name: 'Tape 2" wide', unitCost: '6.00' }]);
  });

  test('a file with no header is read by position, from its first row', async () => {
    const file = await read('1;Lime;0.30\n2;Plum;6.00', {
      columns: { name: '#2', unitCost: '#3' },
    });
    expect(file.of('unitCost')).toEqual(['0.30', '6.00']);
  });

  test('any text is read or refused, and nothing unstorable gets through', async () => {
    const cell = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('"', '\n', '1,5', '1e9'));
    const body = fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 6 });
    const property = fc.asyncProperty(body, async (cells) => {
      const text = `name,sku,cost,barcode,category\n${cells.join('\n')}`;
      const outcome = await read(text).catch((error) => error);
      if (outcome instanceof Error) expect(outcome.code).toMatch(/^import_/);
      else expect(JSON.stringify(outcome.items)).not.toMatch(/(?<!\\)\\u(00[01]|d[89a-f])/);
    });
    await fc.assert(property, { seed: 8, numRuns: 60 });
  });
});

describe('columns', () => {
  test.each([
    [
      'Bling',
      'ID;Código;Descrição;Unidade;NCM;Preço;Estoque;Preço de custo;Cód no fornecedor;GTIN/EAN;GTIN/EAN da embalagem;Grupo de Tags/Tags;Categoria do produto',
      '9;A1;Arroz;UN;1006;9,90;3;6,20;F1;7891234567895;;x;Grãos',
      {
        sku: 'Código',
        name: 'Descrição',
        unitCost: 'Preço de custo',
        salePrice: 'Preço',
        barcodes: 'GTIN/EAN',
        category: 'Categoria do produto',
      },
    ],
    [
      'a database dump',
      'COD_PROD;DESC_PROD;COD_BARRAS;UNID;VLR_CUSTO;VLR_VENDA;COD_GRUPO;NOME_GRUPO',
      '1;Arroz;7891234567895;KG;6,20;9,90;4;Grãos',
      {
        sku: 'COD_PROD',
        name: 'DESC_PROD',
        barcodes: 'COD_BARRAS',
        unit: 'UNID',
        unitCost: 'VLR_CUSTO',
        salePrice: 'VLR_VENDA',
        category: 'NOME_GRUPO',
      },
    ],
    [
      'Odoo',
      'Name;Internal Reference;Sales Price;Cost;Product Category;Unit of Measure;Product Type',
      'Rice;R1;9.9;6.2;All / Food;Units;Goods',
      {
        sku: 'Internal Reference',
        unitCost: 'Cost',
        category: 'Product Category',
        unit: 'Unit of Measure',
      },
    ],
    [
      'a Spanish stock count',
      'Ítem;Artículo;Unidades;Precio de costo ($);Costo total;Rubro',
      '1;Arroz;12;6,20;74,40;Almacén',
      { name: 'Artículo', unit: null, unitCost: 'Precio de costo ($)', category: 'Rubro' },
    ],
    [
      'a price list',
      'Produto;Preço;Valor unitário;Custo total;Centro de custo;Custo (%)',
      'Arroz;9,90;9,90;62,00;3;40',
      { unitCost: null, salePrice: 'Preço' },
    ],
    [
      'costs that are not one unit’s of today',
      'Produto;Custo caixa;Custo anterior;cost_cents;Sector',
      'Arroz;62,00;5,80;620;Almacén',
      { unitCost: null, category: 'Sector' },
    ],
    [
      'an unused cost and name',
      'Nome;Descrição;Custo;Custo médio',
      ';Arroz;0,00;6,20',
      { name: 'Descrição', unitCost: 'Custo médio' },
    ],
  ])('are proposed for %s', async (_source, header, row, columns) => {
    expect((await read(`${header}\n${row}`)).columns).toMatchObject(columns);
  });

  test('a choice beats the proposal, and null leaves a field out', async () => {
    const columns = { unitCost: ' preco ', sku: null };
    const file = await read('SKU;Nome;Custo;Preço\n1;Arroz;2;3', { columns });
    expect(file.items).toMatchObject([{ sku: undefined, unitCost: '3.00', salePrice: undefined }]);
  });

  test('Loyverse variants take their parent’s name and category', async () => {
    const file = await read(
      [
        'Handle,SKU,Name,Category,Sold by weight,Option 1 name,Option 1 value,Cost,SKU of included item,Price [High St]',
        'ham,1,Ham,Deli,Y,Cure,Smoked,20,,variable',
        'ham,2,,,,,Plain,18,,30',
        'box,3,Gift box,Gifts,N,,,0.00,1,50',
        'box,,,,,,,,2,',
      ].join('\n'),
    );
    expect(file).toMatchObject({ errors: [], warnings: [] });
    expect(file.items).toMatchObject([
      { name: 'Ham (Smoked)', unit: 'kg', unitCost: '20.00' },
      { name: 'Ham (Plain)', unit: 'kg', category: 'Deli', salePrice: '30.00' },
      { name: 'Gift box', unit: 'un', unitCost: undefined },
    ]);
  });

  test('Shopify’s image rows and default option make no items', async () => {
    const file = await read(
      [
        'Handle,Title,Type,Option1 Value,Option2 Value,Variant SKU,Variant Price,Image Src,Cost per item',
        "jam,Jam,Preserves,Fig,Small,'007,4,a.jpg,1.5",
        'jam,,,Fig,Large,8,6,,2.5',
        'jam,,,,,,,b.jpg,',
        'mug,Mug,,Default Title,,9,7,,3',
      ].join('\n'),
    );
    expect(file.of('name')).toEqual(['Jam (Fig / Small)', 'Jam (Fig / Large)', 'Mug']);
    expect(file.of('sku')).toEqual(['007', '8', '9']);
  });

  test('Square’s variations are named, and its first category taken', async () => {
    const file = await read(
      'Token,Item Name,Variation Name,Categories,Default Unit Cost\nA,Tea,Regular,"Hot, New",$1.00\nB,Tea,Large,Hot,$1.40',
    );
    expect(file.items).toMatchObject([
      { name: 'Tea', category: 'Hot' },
      { name: 'Tea (Large)', unitCost: '1.40' },
    ]);
  });
});

describe('amounts', () => {
  test.each([
    [
      ['1.300', '0.770'],
      ['1.30', '0.77'],
    ],
    [
      ['1.300', '4,5'],
      ['1300.00', '4.50'],
    ],
    [
      ['1,300', '$2,000.10'],
      ['1300.00', '2000.10'],
    ],
    [
      ['R$ 1,4250', '1 204,5 €', 'BRL 3', '2.7E+00'],
      ['1.43', '1204.50', '3.00', '2.70'],
    ],
    [
      ['-', 'R$ -', 'n/a', '0,00'],
      [undefined, undefined, undefined, undefined],
    ],
  ])('%j are %j', async (cells, costs) => {
    expect((await column('Cost', cells)).of('unitCost')).toEqual(costs);
  });

  test.each([[['1.300', '12']], [['1.300', '1.365.000']], [['1.300', '2.5', '3,5']]])(
    'the import asks about %j',
    async (cells) => {
      await expect(column('Cost', cells)).rejects.toMatchObject({
        code: 'import_decimal_unclear',
        details: { unclear: { row: 2, header: 'Cost', value: '1.300' } },
      });
      expect((await column('Cost', cells, { decimal: '.' })).of('unitCost')[0]).toBe('1.30');
      expect((await column('Cost', cells, { decimal: ',' })).of('unitCost')[0]).toBe('1300.00');
    },
  );

  test('each column has its own mark', async () => {
    const file = await read('Name;Cost;Price\nA;1.250;1.250\nB;0.5;0,5');
    expect(file.items[0]).toMatchObject({ unitCost: '1.25', salePrice: '1250.00' });
  });

  test('a cost that is no amount refuses its row, and one with the other mark is pointed out', async () => {
    const cells = [
      '0.770',
      '1.5',
      '1.365.000',
      '-2.5',
      '#DIV/0!',
      '99999999999',
      'about 3',
      '4,50',
      '2.25',
    ];
    const file = await column('Cost', cells);
    expect(file.errors).toEqual([4, 5, 6, 7, 8].map((row) => [row, 'cost_invalid']));
    expect(file.warnings).toEqual([[9, 'other_decimal_mark']]);
    expect(file.of('unitCost')).toEqual(['0.77', '1.50', '4.50', '2.25']);
  });

  test('a workbook’s numbers are read as the spreadsheet shows them', async () => {
    const file = await read(
      buildWorkbook([
        ['Name', 'Cost', 'EAN', 'Sold by weight'],
        ['Fig', 1.005, 7891234567895, true],
      ]),
    );
    expect(file.items).toMatchObject([
      { unitCost: '1.01', barcodes: ['7891234567895'], unit: 'kg' },
    ]);
  });
});

test('a useless barcode is dropped with a warning, and its item stays', async () => {
  const useless = ['7,89E+12', '7890000000000', 'SEM GTIN', '0000000000000', '9999999999999'];
  const usable = [
    '7891234567895.0',
    '="0884912129741"',
    '7 891234 567895',
    '40123455/96385074',
    '11 111',
  ];
  const file = await column('EAN', [...useless, ...usable]);
  expect(file.warnings.map(([row]) => row)).toEqual([2, 3, 4, 5, 6]);
  expect(file.of('barcodes')).toEqual([
    ...useless.map(() => []),
    ['7891234567895'],
    ['0884912129741'],
    ['7891234567895'],
    ['40123455', '96385074'],
    ['11111'],
  ]);
});

test('a SKU keeps its digits, or is left out with a warning when they are gone', async () => {
  const file = await column('SKU', ['0071', '72.0', '1.134E+03', '1.13E+03', '12E4', 'S/N']);
  expect(file.of('sku')).toEqual(['0071', '72', '1134', undefined, '12E4', undefined]);
  expect(file.warnings).toEqual([[5, 'sku_ruined']]);
});

test('a product called "Total" is kept, and a last row of sums is not', async () => {
  const file = await read('Name,SKU,Cost\nTotal,1,2\nTea,2,3\nTotal,3,5');
  expect(file.of('sku')).toEqual(['1', '2']);
  expect(file.warnings).toEqual([[4, 'total_skipped']]);
});

test('a unit is read in any spelling, and a size is not taken for one', async () => {
  const file = await column('Unit', [
    'UN',
    'Kg.',
    'Quilos',
    'LT',
    'litro',
    'CX',
    'Unit(s)',
    '500 g',
  ]);
  expect(file.of('unit')).toEqual(['un', 'kg', 'kg', 'l', 'l', 'un', 'un', undefined]);
  expect(file.warnings).toEqual([[9, 'unit_unknown']]);
});

test.each([
  ['Custo (R$/kg)', 'kg'],
  ['Cost per litre', 'l'],
  ['Custo kg/un', undefined],
  ['Cost 5 kg', undefined],
  ['Costo (pesos)', undefined],
])('a cost headed "%s" makes the unit %s, unless the row names one', async (header, unit) => {
  const file = await read(`Name;${header};Unit\nBeef;30;\nPie;8;un`);
  expect(file.of('unit')).toEqual([unit, 'un']);
});
