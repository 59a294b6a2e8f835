import type { Messages } from '../en';

export const capture: Messages['capture'] = {
  camera: {
    titles: { denied: 'A câmera não foi permitida', unavailable: 'A câmera não está disponível' },
    advice: {
      denied:
        'A câmera fotografa perdas e lê códigos de barras. Permita o uso nos ajustes do celular. Você ainda pode salvar a perda sem ela.',
      deniedInBrowser:
        'Para permitir, abra as configurações deste site pelo ícone ao lado do endereço, ative a Câmera e tente de novo. Você ainda pode salvar a perda sem ela.',
      unavailable:
        'Este aparelho não tem câmera, ou outro aplicativo está usando. Você ainda pode salvar a perda sem ela.',
    },
    openSettings: 'Abrir ajustes',
  },
  photo: {
    title: 'Foto',
    add: 'Foto',
    take: 'Tirar foto',
    chooseFile: 'Escolher arquivo',
    goWithout: 'Continuar sem foto',
    view_one: 'Ver {{count}} foto',
    view_other: 'Ver {{count}} fotos',
    position: 'Foto {{position}} de {{total}}',
    previous: 'Foto anterior',
    next: 'Próxima foto',
    remove: 'Remover foto',
    waiting: 'Não enviada',
    failed: 'Falha no envio',
  },
  scan: {
    title: 'Ler código de barras',
    hint: 'Mantenha o código dentro da moldura',
    typeInstead: 'Digitar o código',
  },
  scale: {
    lead: 'A balança imprime o item e o peso ou o preço dentro do código de barras, cada marca de um jeito. Leia uma etiqueta sua e escolha o formato que confere com o que está impresso.',
    label: 'Código da etiqueta',
    placeholder: '13 dígitos, começando com 2',
    notALabel: 'Uma etiqueta de balança tem 13 dígitos, começa com 2 e termina no verificador.',
    layouts: 'Formato',
    names: {
      '2CCCCCCPPPPP': 'Código de 6 dígitos e peso',
      '20CCCCCPPPPP': 'Código de 5 dígitos e peso',
      '2CCCC0TTTTTT': 'Código de 4 dígitos e preço',
    },
    none: 'Sem etiquetas de balança',
    noneText: 'Códigos que começam com 2 são códigos comuns',
    legend: 'C é o SKU do item, P o peso em gramas e T o preço em centavos.',
    noFit: 'Esta etiqueta não cabe neste formato',
    unknownItem: 'Nenhum item tem o SKU {{code}}',
    knownItem: '{{name}} (SKU {{code}})',
    needsSalePrice: 'Informe o preço de venda do item para converter em quantidade.',
    saved: 'Formato salvo',
  },
};
