import type { TipTexts } from './en';

export const es: TipTexts = {
  eraseData:
    'Haz una copia de seguridad, cierra tus sesiones y borra los datos antes de entregarlo.',
  describeFault: 'Explica qué funciona y qué no. Quienes reparan compran averías conocidas.',
  showFlaws:
    'Haz un primer plano de cada defecto. Los compradores perdonan el desgaste, pero no las sorpresas.',
  showProof:
    'Esta marca se falsifica mucho: muestra sus etiquetas y marcas, y el recibo si lo tienes.',
  findHallmark:
    'Busca un pequeño contraste, como 925 o 585, y fotografíalo. Puede cambiar mucho el precio.',
  avoidCleaning: 'Fotografía ambas caras sin reflejos y no limpies la pieza: perdería valor.',
  findMakersMark:
    'Busca una firma o marca del fabricante en el reverso y la base, y muéstrala de cerca.',
  checkRecalls:
    'Antes de publicar, comprueba si tiene avisos de retirada o fecha de caducidad. Los padres lo preguntarán.',
  showWholeSet:
    'Muestra todas las piezas en la primera foto y aclara que el precio es por el conjunto.',
  showPackaging: 'No quites etiquetas ni precintos, y muéstralos en la primera foto.',
  stateBatteryHealth: 'Indica cuánto dura la batería. Es lo primero que preguntan.',
  measureFlat:
    'Extiende la prenda e indica su ancho y largo, porque las tallas varían entre marcas.',
  showSoles: 'Fotografía las suelas, los talones y la etiqueta de la talla.',
  showBagWear: 'Fotografía las esquinas, las asas y el forro, donde antes se nota el uso.',
  giveDimensions:
    'Indica ancho, fondo y alto, para que el comprador sepa si le cabe antes de venir.',
  giveFrameSize: 'Indica la talla del cuadro y para qué estatura sirve.',
  countPieces: 'Comprueba que no falte ninguna pieza y dilo. Los juegos completos se pagan mejor.',
  nameEdition: 'Indica la edición y el año, y fotografía el código de barras si lo tiene.',
  recordSound: 'Graba un vídeo corto en el que suene, para quien te lo pida.',
  offerDemo:
    'Ten todo listo para una prueba en la recogida. Ver que funciona acaba con casi todo el regateo.',
  testFunctions: 'Prueba cada función antes de publicar e indica cuáles has comprobado.',
  findModelLabel:
    'Busca el número de modelo en la etiqueta y añádelo. Los compradores buscan por él.',
  useDaylight: 'Haz las fotos con luz natural, sobre un fondo liso y desde varios lados.',
  ebayPickup: 'Elige solo recogida local, para que nadie espere un envío.',
  ebayAuction:
    '¿No sabes si es una rareza? En una subasta deciden los coleccionistas. Empieza por el mínimo que aceptarías.',
  ebayTitle:
    'Empieza el título con la marca y el modelo exacto, que es lo que escriben los compradores.',
  ebaySpecifics:
    'Completa las características del artículo o tu anuncio no saldrá en las búsquedas con filtros.',
  facebookGroups:
    'Como sueles vender en esta categoría, únete a sus grupos locales y comparte allí tus anuncios.',
  facebookRenew: '¿Sigue sin venderse tras una semana? Renueva el anuncio para que vuelva a subir.',
  poshmarkOffers:
    'Aquí se espera negociar. Empieza algo alto y envía ofertas a quienes le den a «me gusta».',
  poshmarkCover: 'Haz la foto de portada en vertical, para que no salga recortada.',
  mercariPriceDrop:
    'Empieza algo por encima de tu objetivo. Una pequeña rebaja posterior atrae nuevas visitas.',
  mercariHashtags: 'Usa tus tres hashtags para otros nombres que puedan buscar los compradores.',
  vintedParcel:
    'Empaqueta antes de elegir el tamaño del paquete, porque no se puede cambiar tras la venta.',
  vintedPhotos: 'Usa solo fotos tuyas. Los anuncios con imágenes de catálogo se eliminan.',
  depopOutfit: 'Muestra la prenda puesta en la primera foto. Aquí se compra por el look.',
  depopHashtags: 'Elige hasta cinco hashtags que describan de verdad su estilo.',
  etsyAge:
    'Aquí «vintage» significa al menos 20 años: averigua cuándo se fabricó y explica cómo lo sabes.',
  etsyTags: 'Escribe las etiquetas como busca un coleccionista: década, estilo y material juntos.',
  offerupHaggling: 'Las primeras ofertas serán bajas. Decide tu mínimo antes de responder.',
  offerupReplies:
    'Mantén las notificaciones activadas. Quien responde primero suele llevarse la venta.',
  craigslistScams:
    'Ignora a quien te pida un código de verificación u ofrezca pagar de más. Son estafas.',
  mentionOtherListings:
    'Ya vendes aquí este tipo de artículo, así que invita a ver tus otros anuncios.',
  completeProfile:
    '¿Es tu primera vez aquí? Completa antes tu perfil, porque aún no tienes valoraciones.',
  stateFirmPrice: 'Tus precios son fijos: dilo en la primera línea para evitar ofertas bajas.',
  planTransport: 'Indica qué vehículo y cuántas personas hacen falta para el traslado.',
  meetInPublic: 'Haz la entrega de día y en un lugar concurrido.',
  confirmPayment:
    'No entregues nada hasta tener el dinero. Una captura del pago no demuestra nada.',
  insureParcel: 'A este precio, haz el envío con seguimiento y seguro, y saca fotos al empaquetar.',
  packFragile: 'Puede romperse en el envío. Rellena la caja hasta que nada se mueva.',
  sellAsBundle:
    'El envío puede costar tanto como el artículo: ofrécelo en un lote con cosas parecidas.',
  weighParcel:
    'Pesa el paquete ya cerrado antes de publicar, para que el envío no se coma tu ganancia.',
};
