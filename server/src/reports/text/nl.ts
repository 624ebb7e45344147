import type { ReportText } from './en';

export const nl: ReportText = {
  labelSeparator: ': ',
  listSeparator: ', ',
  title: 'Waarderapport',
  validity: {
    title: 'Dit rapport is geldig',
    body: '‘Geldig’ betekent dat Tagworth dit rapport heeft uitgegeven. We hebben het artikel niet geïnspecteerd of op echtheid gecontroleerd.',
  },
  notFound: {
    title: 'Rapport niet gevonden',
    body: 'Er is geen rapport met deze code. Controleer de 10 tekens of vraag de verkoper om een nieuw rapport. Vertrouw geen document dat je hier niet kunt controleren.',
  },
  edits: { editedBySeller: 'Aangepast door de verkoper', photoIdentifiedAs: 'Op de foto herkend' },
  fields: {
    itemType: 'Soort',
    brand: 'Merk',
    model: 'Model',
    condition: 'Staat',
    quantity: 'Aantal',
    working: 'Werkt',
    storage: 'Opslag',
    carrierLock: 'Simlock',
    battery: 'Accu',
    metal: 'Metaal',
  },
  conditions: {
    new: 'Nieuw',
    like_new: 'Zo goed als nieuw',
    good: 'Goed',
    fair: 'Redelijk',
    poor: 'Slecht',
  },
  factValues: {
    yes: 'Ja',
    partly: 'Gedeeltelijk',
    no: 'Nee',
    unlocked: 'Simlockvrij',
    locked: 'Vergrendeld',
    included: 'Inbegrepen',
    not_included: 'Niet inbegrepen',
    base_metal: 'Onedel metaal',
    plated: 'Verguld of verzilverd',
    silver: 'Zilver',
    gold: 'Goud',
    platinum: 'Platina',
  },
  prices: {
    resaleRange: 'Verkoopwaarde',
    rangeExplanation: 'De middelste helft van de waarschijnlijke verkoopprijzen',
    quickSale: 'Snelle verkoop',
    listPrice: 'Vraagprijs',
    newPrice: 'Nieuwprijs',
    unknown: 'Onbekend',
    ifGenuine: 'indien echt',
    forAll: 'voor {quantity} stuks samen',
  },
  confidence: {
    title: 'Betrouwbaarheid',
    body: 'De kans dat het artikel juist is herkend en de helft tot het dubbele van het midden van de prijsklasse opbrengt. Aanpassingen van de verkoper verhogen die nooit.',
  },
  levels: { low: 'Laag', medium: 'Gemiddeld', high: 'Hoog' },
  basis: {
    title: 'Waarop de prijs is gebaseerd',
    recordCount: 'Aantal',
    sales: {
      model: 'Verkopen van dit model',
      brand: 'Verkopen van vergelijkbare artikelen van dit merk',
      type: 'Verkopen van dit soort artikel',
    },
    asking: {
      model: 'Vraagprijzen voor dit model',
      brand: 'Vraagprijzen voor vergelijkbare artikelen van dit merk',
      type: 'Vraagprijzen voor dit soort artikel',
    },
    estimate: {
      model:
        'Een schatting van de gebruikelijke prijs voor dit model. We hebben te weinig of geen vergelijkbare verkopen.',
      brand:
        'Een schatting van de gebruikelijke prijs voor dit merk. We hebben te weinig of geen vergelijkbare verkopen.',
      type: 'Een schatting van de gebruikelijke prijs voor dit soort artikel. We hebben te weinig of geen vergelijkbare verkopen.',
    },
  },
  cautions: {
    hidden_value: {
      title: 'Kan veel meer waard zijn',
      body: 'Een foto zegt niets zekers over materiaal, ouderdom of zeldzaamheid. Een specialist kan die vaststellen.',
    },
    often_faked: {
      title: 'Deze prijzen gelden als het artikel echt is',
      body: 'Dit merk wordt vaak nagemaakt, en een foto bewijst niet dat een artikel echt is.',
    },
  },
  metadata: {
    code: 'Rapportcode',
    issuedDate: 'Uitgegeven op',
    pricedDate: 'Geschat op',
    currency: 'Valuta',
    exchangeRate: 'Wisselkoers',
  },
  scanPrompt: {
    title: 'Scan om dit rapport te controleren',
    body: 'Kijk of de pagina dezelfde foto en prijzen toont.',
  },
  openPdf: 'Pdf openen',
  disclaimer: 'Dit is een schatting, geen taxatie of gegarandeerde verkoopprijs.',
};
