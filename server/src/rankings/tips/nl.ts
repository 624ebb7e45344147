import type { TipTexts } from './en';

export const nl: TipTexts = {
  eraseData:
    'Maak een back-up, log uit bij je accounts en wis het apparaat voordat je het meegeeft.',
  describeFault: 'Vertel precies wat wel en niet werkt. Reparateurs kopen bekende defecten.',
  showFlaws:
    'Geef elk gebrek een eigen close-up. Kopers vergeven slijtage, maar geen verrassingen.',
  showProof:
    'Dit merk wordt vaak nagemaakt. Laat labels en merktekens zien, en de bon als je die hebt.',
  findHallmark:
    'Zoek een klein keurmerk, zoals 925 of 585, en fotografeer het. Het kan de prijs flink veranderen.',
  avoidCleaning:
    'Fotografeer beide kanten zonder schittering en maak niets schoon: dat verlaagt de waarde.',
  findMakersMark:
    'Zoek op de achter- en onderkant naar een signatuur of merkteken en laat het van dichtbij zien.',
  checkRecalls:
    'Controleer vooraf op terugroepacties en een eventuele vervaldatum. Ouders vragen ernaar.',
  showWholeSet:
    'Laat alle stuks op de eerste foto zien en vermeld dat de prijs voor de hele set is.',
  showPackaging: 'Laat kaartjes en zegels zitten en toon ze op de eerste foto.',
  stateBatteryHealth: 'Vermeld hoe goed de batterij nog is. Dat vragen kopers als eerste.',
  measureFlat: 'Meet breedte en lengte plat liggend, want maten verschillen per merk.',
  showSoles: 'Fotografeer de zolen, de hielen en het maatlabel.',
  showBagWear: 'Fotografeer hoeken, hengsels en voering. Daar zie je slijtage het eerst.',
  giveDimensions: 'Geef breedte, diepte en hoogte, zodat kopers vooraf weten of het past.',
  giveFrameSize: 'Noem de framemaat en de lichaamslengte die erbij past.',
  countPieces: 'Controleer of er niets ontbreekt en vermeld dat. Complete sets brengen meer op.',
  nameEdition: 'Noem de editie en het jaar, en fotografeer de streepjescode als die er is.',
  recordSound: 'Neem een kort geluidsfragment op voor kopers die erom vragen.',
  offerDemo: 'Zet alles klaar om te testen bij het ophalen. Wie het ziet werken, dingt minder af.',
  testFunctions: 'Probeer vooraf elke functie en vermeld welke je hebt gecontroleerd.',
  findModelLabel: 'Zoek het modelnummer op het label en voeg het toe. Kopers zoeken erop.',
  useDaylight: 'Fotografeer bij daglicht, tegen een rustige achtergrond en van meerdere kanten.',
  ebayPickup: 'Kies alleen ophalen, zodat niemand verzending verwacht.',
  ebayAuction:
    'Twijfel je hoe zeldzaam het is? Bij een veiling beslissen verzamelaars. Begin bij je minimumprijs.',
  ebayTitle: 'Begin de titel met het merk en het exacte model, want dat typen kopers in.',
  ebaySpecifics:
    'Vul de specificaties in, anders ontbreekt je advertentie in gefilterde zoekresultaten.',
  facebookGroups:
    'Je verkoopt vaak in deze categorie: word lid van lokale groepen en deel daar je advertenties.',
  facebookRenew:
    'Na een week nog niet verkocht? Vernieuw de advertentie, dan komt die weer bovenaan.',
  poshmarkOffers:
    'Hier wordt onderhandeld. Zet iets hoger in en stuur een aanbod naar wie het artikel leuk vindt.',
  poshmarkCover: 'Maak de omslagfoto staand, zodat die niet wordt bijgesneden.',
  mercariPriceDrop:
    'Begin net boven je doel. Een kleine prijsverlaging levert later nieuwe kijkers op.',
  mercariHashtags: 'Gebruik je drie hashtags voor andere namen waarop kopers kunnen zoeken.',
  vintedParcel:
    'Pak eerst in en kies dan het pakketformaat, want na de verkoop kun je dat niet wijzigen.',
  vintedPhotos: 'Gebruik alleen eigen foto’s. Advertenties met catalogusfoto’s worden verwijderd.',
  depopOutfit: 'Laat het op de eerste foto gedragen zien. Hier kopen mensen een look.',
  depopHashtags: 'Kies maximaal vijf hashtags die de stijl echt beschrijven.',
  etsyAge:
    'Vintage betekent hier minstens 20 jaar oud. Zoek de leeftijd uit en vertel hoe je die weet.',
  etsyTags: 'Schrijf tags zoals een verzamelaar zoekt: decennium, stijl en materiaal samen.',
  offerupHaggling: 'Reken op lage eerste biedingen. Bepaal je minimum voordat je antwoordt.',
  offerupReplies: 'Laat meldingen aanstaan. Wie het eerst antwoordt, verkoopt vaak het eerst.',
  craigslistScams:
    'Negeer iedereen die om een verificatiecode vraagt of te veel wil betalen. Dat is oplichting.',
  mentionOtherListings:
    'Je verkoopt hier al zulke artikelen, dus wijs kopers op je andere advertenties.',
  completeProfile:
    'Nieuw op dit platform? Vul eerst je profiel in, want je hebt hier nog geen beoordelingen.',
  stateFirmPrice:
    'Je prijzen staan vast. Zet dat in de eerste regel om lage biedingen te voorkomen.',
  planTransport: 'Vermeld welk voertuig en hoeveel mensen er nodig zijn voor het vervoer.',
  meetInPublic: 'Spreek overdag af op een drukke plek.',
  confirmPayment:
    'Geef het pas mee als je het geld hebt. Een screenshot van een betaling bewijst niets.',
  insureParcel:
    'Verstuur bij deze prijs verzekerd en met track & trace, en maak foto’s bij het inpakken.',
  packFragile: 'Het kan onderweg breken. Vul de doos op tot er niets meer beweegt.',
  sellAsBundle:
    'Verzenden kan evenveel kosten als het artikel. Bied het aan in een bundel met soortgelijke spullen.',
  weighParcel: 'Weeg het ingepakte pakket vooraf, zodat de verzendkosten je winst niet opeten.',
};
