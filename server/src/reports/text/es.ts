import type { ReportText } from './en';

export const es: ReportText = {
  labelSeparator: ': ',
  listSeparator: ', ',
  title: 'Informe de valoración',
  validity: {
    title: 'Este informe es válido',
    body: '«Válido» significa que Tagworth emitió este informe. No hemos inspeccionado ni autenticado el artículo.',
  },
  notFound: {
    title: 'Informe no encontrado',
    body: 'Ningún informe tiene este código. Revisa sus 10 caracteres o pide un informe nuevo al vendedor. No te fíes de un documento que no puedas verificar aquí.',
  },
  edits: {
    editedBySeller: 'Editado por el vendedor',
    photoIdentifiedAs: 'La foto se identificó como',
  },
  fields: {
    itemType: 'Tipo',
    brand: 'Marca',
    model: 'Modelo',
    condition: 'Estado',
    quantity: 'Cantidad',
    working: 'Funciona',
    storage: 'Almacenamiento',
    carrierLock: 'Bloqueo de red',
    battery: 'Batería',
    metal: 'Metal',
  },
  conditions: {
    new: 'Nuevo',
    like_new: 'Como nuevo',
    good: 'Bueno',
    fair: 'Aceptable',
    poor: 'Malo',
  },
  factValues: {
    yes: 'Sí',
    partly: 'En parte',
    no: 'No',
    unlocked: 'Libre',
    locked: 'Bloqueado',
    included: 'Incluida',
    not_included: 'No incluida',
    base_metal: 'Metal común',
    plated: 'Chapado',
    silver: 'Plata',
    gold: 'Oro',
    platinum: 'Platino',
  },
  prices: {
    resaleRange: 'Rango de reventa',
    rangeExplanation: 'La mitad central de los precios de venta probables',
    quickSale: 'Venta rápida',
    listPrice: 'Precio de anuncio',
    newPrice: 'Precio nuevo',
    unknown: 'Desconocido',
    ifGenuine: 'si es auténtico',
    forAll: 'por las {quantity} unidades',
  },
  confidence: {
    title: 'Confianza',
    body: 'La probabilidad de que el artículo esté bien identificado y se venda por entre la mitad y el doble del centro del rango. Los cambios del vendedor nunca la aumentan.',
  },
  levels: { low: 'Baja', medium: 'Media', high: 'Alta' },
  basis: {
    title: 'En qué se basa el precio',
    recordCount: 'Registros',
    sales: {
      model: 'Ventas de este modelo',
      brand: 'Ventas de artículos similares de esta marca',
      type: 'Ventas de este tipo de artículo',
    },
    asking: {
      model: 'Precios anunciados de este modelo',
      brand: 'Precios anunciados de artículos similares de esta marca',
      type: 'Precios anunciados de este tipo de artículo',
    },
    estimate: {
      model:
        'Estimación del precio habitual de este modelo. Tenemos pocas ventas comparables, o ninguna.',
      brand:
        'Estimación del precio habitual de esta marca. Tenemos pocas ventas comparables, o ninguna.',
      type: 'Estimación del precio habitual de este tipo de artículo. Tenemos pocas ventas comparables, o ninguna.',
    },
  },
  cautions: {
    hidden_value: {
      title: 'Podría valer mucho más',
      body: 'Una foto no revela los materiales, la antigüedad ni la rareza del artículo. Un especialista sí puede determinarlos.',
    },
    often_faked: {
      title: 'Estos precios se aplican si es auténtico',
      body: 'Esta marca se falsifica a menudo y una foto no demuestra que un artículo sea auténtico.',
    },
  },
  metadata: {
    code: 'Código del informe',
    issuedDate: 'Emitido el',
    pricedDate: 'Valorado el',
    currency: 'Moneda',
    exchangeRate: 'Tipo de cambio',
  },
  scanPrompt: {
    title: 'Escanea para verificar este informe',
    body: 'Comprueba que la página muestra la misma foto y los mismos precios.',
  },
  openPdf: 'Abrir el PDF',
  disclaimer: 'Es una estimación, no una tasación ni un precio de venta garantizado.',
};
