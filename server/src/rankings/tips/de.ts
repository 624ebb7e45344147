import type { TipTexts } from './en';

export const de: TipTexts = {
  eraseData:
    'Sichere deine Daten, melde dich von allen Konten ab und setze das Gerät vor der Übergabe zurück.',
  describeFault:
    'Beschreibe genau, was funktioniert und was nicht. Bastler kaufen bekannte Defekte.',
  showFlaws:
    'Zeige jeden Mangel in Nahaufnahme. Käufer verzeihen Gebrauchsspuren, aber keine Überraschungen.',
  showProof:
    'Diese Marke wird oft gefälscht. Zeige Etiketten, Prägungen und, falls vorhanden, den Kaufbeleg.',
  findHallmark:
    'Suche nach einer kleinen Punze wie 925 oder 585 und fotografiere sie. Sie kann den Preis stark verändern.',
  avoidCleaning:
    'Fotografiere beide Seiten ohne Spiegelung und reinige nichts, denn das senkt den Wert.',
  findMakersMark:
    'Suche auf Rückseite und Boden nach einer Signatur oder Herstellermarke und zeige sie aus der Nähe.',
  checkRecalls:
    'Prüfe vor dem Inserieren Rückrufe und ein mögliches Ablaufdatum. Eltern fragen danach.',
  showWholeSet:
    'Zeige alle Teile auf dem ersten Foto und schreibe dazu, dass der Preis für das ganze Set gilt.',
  showPackaging: 'Lass Etiketten und Siegel dran und zeige sie auf dem ersten Foto.',
  stateBatteryHealth: 'Gib an, wie gut der Akku noch hält. Danach fragen Käufer zuerst.',
  measureFlat: 'Miss Breite und Länge flach liegend, denn Größen fallen je nach Marke anders aus.',
  showSoles: 'Fotografiere Sohlen, Fersen und das Größenetikett.',
  showBagWear: 'Fotografiere Ecken, Griffe und Innenfutter. Dort zeigt sich Abnutzung zuerst.',
  giveDimensions:
    'Gib Breite, Tiefe und Höhe an, damit Käufer vor der Anfahrt wissen, ob der Platz reicht.',
  giveFrameSize: 'Nenne die Rahmengröße und die passende Körpergröße.',
  countPieces:
    'Prüfe, ob alle Teile da sind, und schreibe es dazu. Vollständige Sets bringen mehr.',
  nameEdition: 'Nenne Ausgabe und Jahr und fotografiere den Barcode, falls es einen gibt.',
  recordSound: 'Nimm eine kurze Klangprobe auf, falls Käufer danach fragen.',
  offerDemo:
    'Bereite für die Abholung einen Test vor. Wer sieht, dass alles läuft, feilscht kaum noch.',
  testFunctions: 'Teste vor dem Inserieren jede Funktion und schreibe, welche du geprüft hast.',
  findModelLabel:
    'Suche die Modellnummer auf dem Typenschild und ergänze sie. Käufer suchen danach.',
  useDaylight: 'Fotografiere bei Tageslicht vor neutralem Hintergrund und von mehreren Seiten.',
  ebayPickup: 'Wähle „Nur Abholung“, damit niemand mit Versand rechnet.',
  ebayAuction:
    'Unsicher, wie selten das Stück ist? In einer Auktion entscheiden Sammler. Starte bei deinem Mindestpreis.',
  ebayTitle: 'Beginne den Titel mit Marke und genauem Modell, denn danach suchen Käufer.',
  ebaySpecifics: 'Fülle die Artikelmerkmale aus, sonst fehlt dein Angebot in gefilterten Suchen.',
  facebookGroups:
    'Du verkaufst oft in dieser Kategorie: Tritt passenden lokalen Gruppen bei und teile dort deine Inserate.',
  facebookRenew:
    'Nach einer Woche noch nicht verkauft? Erneuere das Inserat, damit es wieder nach oben rückt.',
  poshmarkOffers:
    'Hier wird verhandelt. Setze etwas höher an und schicke allen ein Angebot, denen der Artikel gefällt.',
  poshmarkCover: 'Nimm das Titelbild im Hochformat auf, damit es im Feed nicht beschnitten wird.',
  mercariPriceDrop:
    'Starte knapp über deinem Wunschpreis. Eine kleine Senkung bringt später neue Aufrufe.',
  mercariHashtags:
    'Nutze deine drei Hashtags für andere Begriffe, nach denen Käufer suchen könnten.',
  vintedParcel:
    'Packe erst und wähle dann die Paketgröße, denn nach dem Verkauf lässt sie sich nicht mehr ändern.',
  vintedPhotos: 'Verwende nur eigene Fotos. Inserate mit Katalogbildern werden entfernt.',
  depopOutfit: 'Zeige das Teil auf dem ersten Foto getragen im Outfit. Hier zählt der Look.',
  depopHashtags: 'Wähle bis zu fünf Hashtags, die den Stil wirklich beschreiben.',
  etsyAge:
    'Vintage heißt hier mindestens 20 Jahre alt. Finde das Alter heraus und schreibe, woran du es erkennst.',
  etsyTags: 'Schreibe Tags so, wie Sammler suchen: Jahrzehnt, Stil und Material zusammen.',
  offerupHaggling:
    'Rechne mit niedrigen ersten Angeboten. Lege dein Minimum fest, bevor du antwortest.',
  offerupReplies: 'Lass Mitteilungen eingeschaltet. Wer zuerst antwortet, verkauft oft zuerst.',
  craigslistScams:
    'Ignoriere alle, die einen Bestätigungscode wollen oder zu viel zahlen möchten. Beides ist Betrug.',
  mentionOtherListings:
    'Du verkaufst hier schon solche Artikel. Weise Käufer auf deine anderen Inserate hin.',
  completeProfile:
    'Neu auf diesem Marktplatz? Vervollständige zuerst dein Profil, denn du hast hier noch keine Bewertungen.',
  stateFirmPrice:
    'Du verkaufst zum Festpreis. Schreibe das in die erste Zeile, um dir niedrige Angebote zu ersparen.',
  planTransport:
    'Schreibe dazu, welches Fahrzeug und wie viele Personen für den Transport nötig sind.',
  meetInPublic: 'Triff dich zur Übergabe tagsüber an einem belebten Ort.',
  confirmPayment:
    'Übergib den Artikel erst, wenn du das Geld hast. Ein Screenshot der Zahlung beweist nichts.',
  insureParcel:
    'Versende bei diesem Preis versichert und mit Sendungsverfolgung und mache beim Einpacken Fotos.',
  packFragile: 'Beim Versand kann etwas brechen. Polstere, bis sich im Karton nichts mehr bewegt.',
  sellAsBundle:
    'Der Versand kann so viel kosten wie der Artikel. Biete ihn im Paket mit ähnlichen Dingen an.',
  weighParcel:
    'Wiege das fertige Paket vor dem Inserieren, damit das Porto nicht deinen Gewinn frisst.',
};
