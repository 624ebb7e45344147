import type { ReportText } from './en';

export const fr: ReportText = {
  labelSeparator: '\u00A0: ',
  listSeparator: ', ',
  title: 'Rapport d’estimation',
  validity: {
    title: 'Ce rapport est valide',
    body: '«\u00A0Valide\u00A0» signifie que Tagworth a émis ce rapport. Nous n’avons ni examiné ni authentifié l’objet.',
  },
  notFound: {
    title: 'Rapport introuvable',
    body: 'Aucun rapport ne porte ce code. Vérifiez ses 10 caractères ou demandez un nouveau rapport au vendeur. Ne vous fiez pas à un document impossible à vérifier ici.',
  },
  edits: {
    editedBySeller: 'Modifié par le vendeur',
    photoIdentifiedAs: 'Objet identifié sur la photo',
  },
  fields: {
    itemType: 'Type',
    brand: 'Marque',
    model: 'Modèle',
    condition: 'État',
    quantity: 'Quantité',
    working: 'Fonctionne',
    storage: 'Stockage',
    carrierLock: 'Blocage opérateur',
    battery: 'Batterie',
    metal: 'Métal',
  },
  conditions: {
    new: 'Neuf',
    like_new: 'Comme neuf',
    good: 'Bon',
    fair: 'Correct',
    poor: 'Mauvais',
  },
  factValues: {
    yes: 'Oui',
    partly: 'En partie',
    no: 'Non',
    unlocked: 'Débloqué',
    locked: 'Bloqué',
    included: 'Incluse',
    not_included: 'Non incluse',
    base_metal: 'Métal commun',
    plated: 'Plaqué',
    silver: 'Argent',
    gold: 'Or',
    platinum: 'Platine',
  },
  prices: {
    resaleRange: 'Fourchette de revente',
    rangeExplanation: 'La moitié centrale des prix de vente probables',
    quickSale: 'Vente rapide',
    listPrice: 'Prix à afficher',
    newPrice: 'Prix neuf',
    unknown: 'Inconnu',
    ifGenuine: 'si authentique',
    forAll: 'pour le lot de {quantity}',
  },
  confidence: {
    title: 'Fiabilité',
    body: 'La probabilité que l’objet soit bien identifié et se vende entre la moitié et le double du milieu de la fourchette. Les modifications du vendeur ne l’augmentent jamais.',
  },
  levels: { low: 'Faible', medium: 'Moyenne', high: 'Élevée' },
  basis: {
    title: 'D’où vient ce prix',
    recordCount: 'Relevés',
    sales: {
      model: 'Ventes de ce modèle',
      brand: 'Ventes d’objets similaires de cette marque',
      type: 'Ventes de ce type d’objet',
    },
    asking: {
      model: 'Prix demandés pour ce modèle',
      brand: 'Prix demandés pour des objets similaires de cette marque',
      type: 'Prix demandés pour ce type d’objet',
    },
    estimate: {
      model:
        'Estimation du prix habituel de ce modèle. Nous avons trop peu de ventes comparables, voire aucune.',
      brand:
        'Estimation du prix habituel de cette marque. Nous avons trop peu de ventes comparables, voire aucune.',
      type: 'Estimation du prix habituel de ce type d’objet. Nous avons trop peu de ventes comparables, voire aucune.',
    },
  },
  cautions: {
    hidden_value: {
      title: 'Pourrait valoir bien plus',
      body: 'Une photo ne révèle ni les matériaux, ni l’âge, ni la rareté de cet objet. Un spécialiste peut les déterminer.',
    },
    often_faked: {
      title: 'Ces prix valent si l’objet est authentique',
      body: 'Cette marque est souvent contrefaite, et une photo ne prouve pas l’authenticité d’un objet.',
    },
  },
  metadata: {
    code: 'Code du rapport',
    issuedDate: 'Émis le',
    pricedDate: 'Estimé le',
    currency: 'Devise',
    exchangeRate: 'Taux de change',
  },
  scanPrompt: {
    title: 'Scannez pour vérifier ce rapport',
    body: 'Vérifiez que la page affiche la même photo et les mêmes prix.',
  },
  openPdf: 'Ouvrir le PDF',
  disclaimer: 'Il s’agit d’une estimation, et non d’une expertise ou d’un prix de vente garanti.',
};
