import type { TipTexts } from './en';

export const pt: TipTexts = {
  eraseData: 'Faça backup, saia das suas contas e apague os dados antes de entregar.',
  describeFault:
    'Diga exatamente o que funciona e o que não funciona. Quem conserta compra defeitos conhecidos.',
  showFlaws: 'Mostre cada defeito de perto. Compradores perdoam desgaste, mas não surpresas.',
  showProof:
    'Esta marca é muito falsificada: mostre etiquetas e marcações, e a nota fiscal, se tiver.',
  findHallmark:
    'Procure uma pequena marcação, como 925 ou 585, e fotografe. Ela pode mudar muito o preço.',
  avoidCleaning: 'Fotografe os dois lados sem reflexo e não limpe a peça: isso reduz o valor.',
  findMakersMark:
    'Procure uma assinatura ou marca do fabricante no verso e na base, e mostre de perto.',
  checkRecalls:
    'Antes de anunciar, verifique se há recall ou data de validade. Os pais vão perguntar.',
  showWholeSet: 'Mostre todas as peças na primeira foto e diga que o preço é pelo conjunto.',
  showPackaging: 'Mantenha etiquetas e lacres, e mostre-os na primeira foto.',
  stateBatteryHealth: 'Diga quanto a bateria dura. É a primeira coisa que perguntam.',
  measureFlat:
    'Estenda a peça e informe largura e comprimento, pois os tamanhos variam entre marcas.',
  showSoles: 'Fotografe as solas, os calcanhares e a etiqueta de tamanho.',
  showBagWear: 'Fotografe os cantos, as alças e o forro, onde o desgaste aparece primeiro.',
  giveDimensions:
    'Informe largura, profundidade e altura, para o comprador saber se cabe antes de vir.',
  giveFrameSize: 'Informe o tamanho do quadro e para qual altura ele serve.',
  countPieces: 'Confira se não falta nenhuma peça e diga isso. Conjuntos completos valem mais.',
  nameEdition: 'Informe a edição e o ano, e fotografe o código de barras, se houver.',
  recordSound: 'Grave um vídeo curto tocando, para quem pedir.',
  offerDemo: 'Deixe tudo pronto para um teste na retirada. Ver funcionando acaba com a pechincha.',
  testFunctions: 'Teste cada função antes de anunciar e diga quais você conferiu.',
  findModelLabel:
    'Encontre o número do modelo na etiqueta e adicione. Os compradores buscam por ele.',
  useDaylight: 'Fotografe com luz natural, em fundo liso e de vários lados.',
  ebayPickup: 'Escolha apenas retirada no local, para ninguém esperar envio.',
  ebayAuction:
    'Não sabe se é uma raridade? No leilão, os colecionadores decidem. Comece pelo mínimo que aceitaria.',
  ebayTitle: 'Comece o título com a marca e o modelo exato, pois é o que os compradores digitam.',
  ebaySpecifics:
    'Preencha as especificações do item, ou as buscas com filtro vão ignorar seu anúncio.',
  facebookGroups:
    'Como você costuma vender nesta categoria, entre nos grupos locais dela e compartilhe seus anúncios.',
  facebookRenew: 'Não vendeu em uma semana? Renove o anúncio para ele voltar ao topo.',
  poshmarkOffers: 'Aqui todos negociam. Comece um pouco acima e envie ofertas a quem curtir.',
  poshmarkCover: 'Tire a foto de capa na vertical, para ela não sair cortada.',
  mercariPriceDrop:
    'Comece um pouco acima da sua meta. Uma pequena redução depois traz novas visitas.',
  mercariHashtags: 'Use suas três hashtags para outros nomes que os compradores possam buscar.',
  vintedParcel:
    'Embale antes de escolher o tamanho do pacote, pois não dá para mudar após a venda.',
  vintedPhotos: 'Use apenas fotos suas. Anúncios com imagens de catálogo são removidos.',
  depopOutfit: 'Mostre a peça no corpo na primeira foto. Aqui se compra pelo look.',
  depopHashtags: 'Escolha até cinco hashtags que descrevam mesmo o estilo.',
  etsyAge:
    'Aqui, vintage significa pelo menos 20 anos: descubra a época e explique como você sabe.',
  etsyTags: 'Escreva as tags como um colecionador busca: década, estilo e material juntos.',
  offerupHaggling: 'Espere primeiras ofertas baixas. Defina seu mínimo antes de responder.',
  offerupReplies: 'Deixe as notificações ativas. Quem responde primeiro costuma fechar a venda.',
  craigslistScams:
    'Ignore quem pedir um código de verificação ou oferecer pagar a mais. São golpes.',
  mentionOtherListings: 'Você já vende este tipo de item aqui, então indique seus outros anúncios.',
  completeProfile:
    'Primeira vez neste site? Complete seu perfil antes, pois você ainda não tem avaliações.',
  stateFirmPrice: 'Seus preços são fixos: diga isso na primeira linha para evitar ofertas baixas.',
  planTransport: 'Diga que veículo e quantas pessoas são necessários para o transporte.',
  meetInPublic: 'Faça a entrega de dia, em um lugar movimentado.',
  confirmPayment: 'Só entregue depois de receber o dinheiro. Um print de pagamento não prova nada.',
  insureParcel: 'Por este preço, envie com rastreio e seguro, e tire fotos ao embalar.',
  packFragile: 'Pode quebrar no transporte. Preencha a caixa até nada se mexer.',
  sellAsBundle: 'O frete pode custar tanto quanto o item: ofereça em um lote com coisas parecidas.',
  weighParcel: 'Pese o pacote pronto antes de anunciar, para o frete não comer seu lucro.',
};
