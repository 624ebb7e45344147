import type { ReportText } from './en';

export const pt: ReportText = {
  labelSeparator: ': ',
  listSeparator: ', ',
  title: 'Relatório de avaliação',
  validity: {
    title: 'Este relatório é válido',
    body: '“Válido” significa que a Tagworth emitiu este relatório. Não inspecionamos nem autenticamos o item.',
  },
  notFound: {
    title: 'Relatório não encontrado',
    body: 'Nenhum relatório tem este código. Confira os 10 caracteres ou peça um novo relatório ao vendedor. Não confie em um documento que não possa ser verificado aqui.',
  },
  edits: {
    editedBySeller: 'Editado pelo vendedor',
    photoIdentifiedAs: 'A foto foi identificada como',
  },
  fields: {
    itemType: 'Tipo',
    brand: 'Marca',
    model: 'Modelo',
    condition: 'Estado',
    quantity: 'Quantidade',
    working: 'Funciona',
    storage: 'Armazenamento',
    carrierLock: 'Bloqueio de rede',
    battery: 'Bateria',
    metal: 'Metal',
  },
  conditions: { new: 'Novo', like_new: 'Como novo', good: 'Bom', fair: 'Razoável', poor: 'Ruim' },
  factValues: {
    yes: 'Sim',
    partly: 'Em parte',
    no: 'Não',
    unlocked: 'Desbloqueado',
    locked: 'Bloqueado',
    included: 'Incluída',
    not_included: 'Não incluída',
    base_metal: 'Metal comum',
    plated: 'Folheado',
    silver: 'Prata',
    gold: 'Ouro',
    platinum: 'Platina',
  },
  prices: {
    resaleRange: 'Faixa de revenda',
    rangeExplanation: 'A metade central dos preços de venda prováveis',
    quickSale: 'Venda rápida',
    listPrice: 'Preço de anúncio',
    newPrice: 'Preço de novo',
    unknown: 'Desconhecido',
    ifGenuine: 'se for original',
    forAll: 'pelas {quantity} unidades',
  },
  confidence: {
    title: 'Confiança',
    body: 'A probabilidade de o item estar bem identificado e ser vendido por algo entre a metade e o dobro do centro da faixa. As edições do vendedor nunca a aumentam.',
  },
  levels: { low: 'Baixa', medium: 'Média', high: 'Alta' },
  basis: {
    title: 'Em que o preço se baseia',
    recordCount: 'Registros',
    sales: {
      model: 'Vendas deste modelo',
      brand: 'Vendas de itens semelhantes desta marca',
      type: 'Vendas deste tipo de item',
    },
    asking: {
      model: 'Preços anunciados deste modelo',
      brand: 'Preços anunciados de itens semelhantes desta marca',
      type: 'Preços anunciados deste tipo de item',
    },
    estimate: {
      model:
        'Estimativa do preço típico deste modelo. Temos poucas vendas comparáveis, ou nenhuma.',
      brand: 'Estimativa do preço típico desta marca. Temos poucas vendas comparáveis, ou nenhuma.',
      type: 'Estimativa do preço típico deste tipo de item. Temos poucas vendas comparáveis, ou nenhuma.',
    },
  },
  cautions: {
    hidden_value: {
      title: 'Pode valer muito mais',
      body: 'Uma foto não revela os materiais, a idade nem a raridade do item. Um especialista pode identificá-los.',
    },
    often_faked: {
      title: 'Estes preços valem se for original',
      body: 'Esta marca é muito falsificada, e uma foto não prova que um item é original.',
    },
  },
  metadata: {
    code: 'Código do relatório',
    issuedDate: 'Emitido em',
    pricedDate: 'Avaliado em',
    currency: 'Moeda',
    exchangeRate: 'Taxa de câmbio',
  },
  scanPrompt: {
    title: 'Escaneie para verificar este relatório',
    body: 'Confira se a página mostra a mesma foto e os mesmos preços.',
  },
  openPdf: 'Abrir o PDF',
  disclaimer: 'Esta é uma estimativa, não um laudo nem um preço de venda garantido.',
};
