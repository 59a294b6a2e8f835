import type { Messages } from '../en';

export const sync: Messages['sync'] = {
  title: 'Sincronização',
  open: 'Sincronização: {{status}}',
  now: 'Sincronizar agora',
  chip: {
    synced: 'Em dia',
    loading: 'Baixando',
    offline: 'Sem conexão',
    failing: 'Com falha',
    pending_one: '{{count, number}} pendente',
    pending_other: '{{count, number}} pendentes',
    attention_one: '{{count, number}} a resolver',
    attention_other: '{{count, number}} a resolver',
  },
  explained: {
    synced: 'Tudo o que há neste aparelho já está no servidor.',
    loading: 'Este aparelho está baixando os dados da empresa.',
    offline: 'Pode continuar registrando. As perdas são enviadas quando a conexão voltar.',
    failing: 'A última sincronização falhou. O app continua tentando.',
    pending: 'Está tudo salvo neste aparelho e será enviado assim que o servidor responder.',
    attention: 'O servidor não aceitou estes registros. Eles ficam aqui até você decidir.',
  },
  connection: 'Conexão',
  connected: 'Conectado',
  waiting: 'Aguardando envio',
  lastSynced: 'Última vez',
  never: 'Nunca',
  nextTry: 'Próxima tentativa',
  firstSync: {
    catalogue: 'Baixando o catálogo',
    history: 'Baixando as perdas anteriores. Você já pode registrar.',
    count: '{{done, number}} de {{total, number}}',
  },
  problems: {
    title: 'A resolver',
    retryAll: 'Reenviar tudo',
    more_one: 'Mais {{count, number}} aparece depois que estes forem resolvidos.',
    more_other: 'Mais {{count, number}} aparecem depois que estes forem resolvidos.',
    unknownItem: 'Item desconhecido',
    fix: 'Corrigir',
    keep: 'Manter',
    kinds: {
      newLoss: 'Perda recusada',
      edit: 'Edição recusada',
      deletion: 'Exclusão recusada',
      photo: 'Foto não enviada',
      photoRemoval: 'Foto não removida',
    },
    remedies: {
      fix: 'Corrija para enviar de novo.',
      pay: 'O reenvio é automático quando a assinatura for paga.',
      ask: 'Peça a um gerente que faça a alteração. Depois, desista da sua aqui.',
      retake: 'Descarte e tire a foto de novo.',
      retry: 'Tente de novo. Se falhar outra vez, avise um administrador.',
    },
    discard: {
      newLoss: 'Descartar esta perda?',
      edit: 'Descartar esta edição?',
      deletion: 'Manter esta perda?',
      photo: 'Descartar esta foto?',
      photoRemoval: 'Manter esta foto?',
      gone: 'Ela só existe neste aparelho e não poderá ser recuperada.',
      kept: 'A perda fica como está no servidor.',
    },
  },
  stranded: {
    title: 'Faltando no servidor',
    text_one:
      'O servidor foi restaurado de um backup e não tem {{count, number}} perda ou edição de outra pessoa. Ela não entra nos totais e volta se o aparelho de quem registrou sincronizar.',
    text_other:
      'O servidor foi restaurado de um backup e não tem {{count, number}} perdas ou edições de outras pessoas. Elas não entram nos totais e voltam se o aparelho de quem registrou sincronizar.',
    fileName: 'faltando-no-servidor',
    deleted: 'Excluída',
    discardTitle: 'Descartar o que falta no servidor?',
    discardText: 'Esta pode ser a única cópia. Exporte antes.',
  },
  banners: {
    view: 'Ver',
    attention_one: '{{count, number}} registro não foi aceito pelo servidor.',
    attention_other: '{{count, number}} registros não foram aceitos pelo servidor.',
    overdue: 'Há perdas aguardando envio há mais de um dia. Conecte este aparelho.',
    stranded: 'O servidor foi restaurado de um backup e faltam algumas perdas.',
    update: 'Há uma nova versão.',
    reload: 'Atualizar',
  },
  device: {
    title: 'Neste aparelho',
    install: 'Instalar o app',
    installHint: 'Ele abre pela tela inicial, mesmo sem conexão.',
    evictable:
      'Este navegador pode apagar os dados do app se ficar sem espaço. Instalar o app reduz muito esse risco.',
  },
  storageFull: 'O aparelho está sem espaço e nada foi salvo. Libere espaço e tente de novo.',
  signedOut: {
    removed:
      'Seu acesso à empresa foi removido. O que não foi enviado fica guardado neste aparelho.',
    refused: 'Sua sessão terminou. Entre de novo para enviar o que está pendente.',
  },
  server: {
    label: 'Endereço do servidor',
    current: 'Servidor: {{address}}',
    missing: 'Este app ainda não sabe qual é o servidor.',
    set: 'Definir',
    hint: 'Quem hospeda o servidor da sua empresa pode informar.',
    invalid: 'Informe um endereço como https://perdas.exemplo.com.',
    unreachable: 'Nenhum servidor do Retail Loss responde neste endereço.',
  },
  failures: {
    insecure_address: {
      title: 'Este endereço não é seguro',
      text: 'Os navegadores só liberam o armazenamento criptografado e a câmera com HTTPS ou em localhost. Abra o app em um endereço que comece com https:// ou peça um a quem hospeda o servidor.',
    },
    unsupported_browser: {
      title: 'Este navegador não guarda os dados do app',
      text: 'Use um Chrome, Edge, Firefox ou Safari atual, fora da janela anônima, e permita que este site guarde dados.',
    },
    no_cipher: {
      title: 'Esta versão não criptografa os dados',
      text: 'O app não guarda nada sem criptografia. Instale uma versão feita com SQLCipher, e não o Expo Go.',
    },
    database_unreadable: {
      title: 'Não foi possível abrir os dados deste aparelho',
      text: 'Nada foi alterado nem apagado. Feche as outras janelas do app, veja se há espaço livre e tente de novo.',
    },
    database_newer: {
      title: 'Este app é mais antigo que os dados',
      text: 'Uma versão mais nova salvou os dados deste aparelho. Atualize o app para abri-los.',
    },
    needs_connection: {
      title: 'Conecte-se para concluir',
      text: 'Este aparelho precisa falar com o servidor mais uma vez para funcionar sem conexão.',
    },
  },
  startOver: {
    action: 'Recomeçar neste aparelho',
    title: 'Apagar a cópia deste aparelho?',
    text: 'O que não foi enviado se perde para sempre. O restante volta do servidor.',
    confirm: 'Apagar e recomeçar',
  },
  signOut: 'Sair',
};
