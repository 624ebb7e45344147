import type { ReportText } from './en';

export const it: ReportText = {
  labelSeparator: ': ',
  listSeparator: ', ',
  title: 'Rapporto di valutazione',
  validity: {
    title: 'Questo rapporto è valido',
    body: '«Valido» significa che Tagworth ha emesso questo rapporto. Non abbiamo ispezionato né autenticato l’oggetto.',
  },
  notFound: {
    title: 'Rapporto non trovato',
    body: 'Nessun rapporto ha questo codice. Controlla i 10 caratteri o chiedi al venditore un nuovo rapporto. Non fidarti di un documento che non puoi verificare qui.',
  },
  edits: {
    editedBySeller: 'Modificato dal venditore',
    photoIdentifiedAs: 'Oggetto identificato nella foto',
  },
  fields: {
    itemType: 'Tipo',
    brand: 'Marca',
    model: 'Modello',
    condition: 'Condizioni',
    quantity: 'Quantità',
    working: 'Funziona',
    storage: 'Memoria',
    carrierLock: 'Blocco operatore',
    battery: 'Batteria',
    metal: 'Metallo',
  },
  conditions: {
    new: 'Nuovo',
    like_new: 'Come nuovo',
    good: 'Buone',
    fair: 'Discrete',
    poor: 'Scarse',
  },
  factValues: {
    yes: 'Sì',
    partly: 'In parte',
    no: 'No',
    unlocked: 'Sbloccato',
    locked: 'Bloccato',
    included: 'Inclusa',
    not_included: 'Non inclusa',
    base_metal: 'Metallo comune',
    plated: 'Placcato',
    silver: 'Argento',
    gold: 'Oro',
    platinum: 'Platino',
  },
  prices: {
    resaleRange: 'Fascia di rivendita',
    rangeExplanation: 'La metà centrale dei prezzi di vendita probabili',
    quickSale: 'Vendita rapida',
    listPrice: 'Prezzo da annuncio',
    newPrice: 'Prezzo da nuovo',
    unknown: 'Sconosciuto',
    ifGenuine: 'se autentico',
    forAll: 'per {quantity} pezzi in totale',
  },
  confidence: {
    title: 'Affidabilità',
    body: 'La probabilità che l’oggetto sia identificato correttamente e si venda tra la metà e il doppio del centro della fascia. Le modifiche del venditore non la aumentano mai.',
  },
  levels: { low: 'Bassa', medium: 'Media', high: 'Alta' },
  basis: {
    title: 'Su cosa si basa il prezzo',
    recordCount: 'Rilevazioni',
    sales: {
      model: 'Vendite di questo modello',
      brand: 'Vendite di oggetti simili di questa marca',
      type: 'Vendite di questo tipo di oggetto',
    },
    asking: {
      model: 'Prezzi richiesti per questo modello',
      brand: 'Prezzi richiesti per oggetti simili di questa marca',
      type: 'Prezzi richiesti per questo tipo di oggetto',
    },
    estimate: {
      model:
        'Stima del prezzo tipico di questo modello. Abbiamo poche vendite confrontabili, o nessuna.',
      brand:
        'Stima del prezzo tipico di questa marca. Abbiamo poche vendite confrontabili, o nessuna.',
      type: 'Stima del prezzo tipico di questo tipo di oggetto. Abbiamo poche vendite confrontabili, o nessuna.',
    },
  },
  cautions: {
    hidden_value: {
      title: 'Potrebbe valere molto di più',
      body: 'Una foto non rivela materiali, età o rarità dell’oggetto. Un esperto può stabilirli.',
    },
    often_faked: {
      title: 'I prezzi valgono se l’oggetto è autentico',
      body: 'Questa marca è spesso contraffatta e una foto non può provare che un oggetto sia originale.',
    },
  },
  metadata: {
    code: 'Codice rapporto',
    issuedDate: 'Emissione',
    pricedDate: 'Valutazione',
    currency: 'Valuta',
    exchangeRate: 'Tasso di cambio',
  },
  scanPrompt: {
    title: 'Inquadra per verificare il rapporto',
    body: 'Controlla che la pagina mostri la stessa foto e gli stessi prezzi.',
  },
  openPdf: 'Apri il PDF',
  disclaimer: 'È una stima, non una perizia né un prezzo di vendita garantito.',
};
