import type { ReportText } from './en';

export const de: ReportText = {
  labelSeparator: ': ',
  listSeparator: ', ',
  title: 'Bewertungsbericht',
  validity: {
    title: 'Dieser Bericht ist gültig',
    body: '„Gültig“ heißt, dass Tagworth diesen Bericht ausgestellt hat. Wir haben den Artikel weder begutachtet noch auf Echtheit geprüft.',
  },
  notFound: {
    title: 'Bericht nicht gefunden',
    body: 'Zu diesem Code gibt es keinen Bericht. Prüfen Sie die 10 Zeichen oder bitten Sie den Verkäufer um einen neuen Bericht. Verlassen Sie sich auf kein Dokument, das sich hier nicht prüfen lässt.',
  },
  edits: { editedBySeller: 'Vom Verkäufer geändert', photoIdentifiedAs: 'Auf dem Foto erkannt' },
  fields: {
    itemType: 'Art',
    brand: 'Marke',
    model: 'Modell',
    condition: 'Zustand',
    quantity: 'Anzahl',
    working: 'Funktioniert',
    storage: 'Speicher',
    carrierLock: 'SIM-Lock',
    battery: 'Akku',
    metal: 'Metall',
  },
  conditions: {
    new: 'Neu',
    like_new: 'Wie neu',
    good: 'Gut',
    fair: 'Akzeptabel',
    poor: 'Schlecht',
  },
  factValues: {
    yes: 'Ja',
    partly: 'Teilweise',
    no: 'Nein',
    unlocked: 'Entsperrt',
    locked: 'Gesperrt',
    included: 'Enthalten',
    not_included: 'Nicht enthalten',
    base_metal: 'Unedles Metall',
    plated: 'Plattiert',
    silver: 'Silber',
    gold: 'Gold',
    platinum: 'Platin',
  },
  prices: {
    resaleRange: 'Wiederverkaufswert',
    rangeExplanation: 'Die mittlere Hälfte der wahrscheinlichen Verkaufspreise',
    quickSale: 'Schnellverkauf',
    listPrice: 'Angebotspreis',
    newPrice: 'Neupreis',
    unknown: 'Unbekannt',
    ifGenuine: 'sofern echt',
    forAll: 'für {quantity} Stück zusammen',
  },
  confidence: {
    title: 'Zuverlässigkeit',
    body: 'Die Wahrscheinlichkeit, dass der Artikel richtig erkannt ist und die Hälfte bis das Doppelte der Spannenmitte erzielt. Änderungen des Verkäufers erhöhen sie nie.',
  },
  levels: { low: 'Niedrig', medium: 'Mittel', high: 'Hoch' },
  basis: {
    title: 'Grundlage des Preises',
    recordCount: 'Datensätze',
    sales: {
      model: 'Verkäufe dieses Modells',
      brand: 'Verkäufe ähnlicher Artikel dieser Marke',
      type: 'Verkäufe von Artikeln dieser Art',
    },
    asking: {
      model: 'Angebotspreise für dieses Modell',
      brand: 'Angebotspreise für ähnliche Artikel dieser Marke',
      type: 'Angebotspreise für Artikel dieser Art',
    },
    estimate: {
      model:
        'Schätzung des üblichen Preises für dieses Modell. Uns liegen zu wenige oder keine passenden Verkäufe vor.',
      brand:
        'Schätzung des üblichen Preises für diese Marke. Uns liegen zu wenige oder keine passenden Verkäufe vor.',
      type: 'Schätzung des üblichen Preises für Artikel dieser Art. Uns liegen zu wenige oder keine passenden Verkäufe vor.',
    },
  },
  cautions: {
    hidden_value: {
      title: 'Könnte weit mehr wert sein',
      body: 'Material, Alter und Seltenheit lassen sich auf einem Foto nicht erkennen. Fachleute können sie bestimmen.',
    },
    often_faked: {
      title: 'Die Preise gelten, sofern der Artikel echt ist',
      body: 'Diese Marke wird oft gefälscht, und ein Foto kann die Echtheit nicht belegen.',
    },
  },
  metadata: {
    code: 'Berichtscode',
    issuedDate: 'Ausgestellt am',
    pricedDate: 'Bewertet am',
    currency: 'Währung',
    exchangeRate: 'Wechselkurs',
  },
  scanPrompt: {
    title: 'Scannen und Bericht prüfen',
    body: 'Achten Sie darauf, dass die Seite dasselbe Foto und dieselben Preise zeigt.',
  },
  openPdf: 'PDF öffnen',
  disclaimer: 'Dies ist eine Schätzung, kein Gutachten und kein garantierter Verkaufspreis.',
};
