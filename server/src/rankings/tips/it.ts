import type { TipTexts } from './en';

export const it: TipTexts = {
  eraseData:
    'Fai un backup, esci dai tuoi account e ripristina il dispositivo prima di consegnarlo.',
  describeFault: 'Spiega bene cosa funziona e cosa no. Chi ripara compra i guasti noti.',
  showFlaws: 'Dedica un primo piano a ogni difetto. Chi compra perdona l’usura, non le sorprese.',
  showProof:
    'Questa marca è spesso contraffatta: mostra etichette e marchi, e lo scontrino se ce l’hai.',
  findHallmark:
    'Cerca un piccolo punzone, come 925 o 585, e fotografalo. Può cambiare molto il prezzo.',
  avoidCleaning:
    'Fotografa entrambi i lati senza riflessi e non pulire il pezzo: perderebbe valore.',
  findMakersMark: 'Cerca una firma o un marchio sul retro e sulla base, e mostrali da vicino.',
  checkRecalls:
    'Prima di pubblicare, controlla richiami di sicurezza ed eventuale scadenza. I genitori lo chiederanno.',
  showWholeSet:
    'Mostra tutti i pezzi nella prima foto e specifica che il prezzo è per l’intero set.',
  showPackaging: 'Lascia cartellini e sigilli al loro posto e mostrali nella prima foto.',
  stateBatteryHealth: 'Indica quanto dura la batteria. È la prima cosa che chiedono.',
  measureFlat:
    'Stendi il capo e indica larghezza e lunghezza, perché le taglie variano tra le marche.',
  showSoles: 'Fotografa suole, talloni ed etichetta del numero.',
  showBagWear: 'Fotografa angoli, manici e fodera, dove l’usura si vede prima.',
  giveDimensions:
    'Indica larghezza, profondità e altezza, così chi compra sa se ha spazio prima di venire.',
  giveFrameSize: 'Indica la misura del telaio e l’altezza a cui è adatto.',
  countPieces: 'Controlla che non manchi nessun pezzo e scrivilo. I set completi valgono di più.',
  nameEdition: 'Indica edizione e anno e fotografa il codice a barre, se c’è.',
  recordSound: 'Registra un breve video mentre suona, per chi lo chiederà.',
  offerDemo:
    'Prepara tutto per una prova al ritiro. Vedere che funziona chiude quasi ogni trattativa.',
  testFunctions: 'Prova ogni funzione prima di pubblicare e scrivi quali hai verificato.',
  findModelLabel:
    'Trova il numero di modello sull’etichetta e aggiungilo. Chi compra cerca quello.',
  useDaylight: 'Scatta con luce naturale, su uno sfondo neutro e da più lati.',
  ebayPickup: 'Imposta solo il ritiro in zona, così nessuno si aspetta la spedizione.',
  ebayAuction:
    'Non sai se è una rarità? All’asta decidono i collezionisti. Parti dal minimo che accetteresti.',
  ebayTitle: 'Inizia il titolo con marca e modello esatto: è ciò che digita chi compra.',
  ebaySpecifics:
    'Compila le specifiche dell’oggetto, o le ricerche con filtri salteranno il tuo annuncio.',
  facebookGroups:
    'Vendi spesso in questa categoria: iscriviti ai gruppi locali dedicati e condividi lì i tuoi annunci.',
  facebookRenew: 'Nessuna vendita dopo una settimana? Rinnova l’annuncio per farlo risalire.',
  poshmarkOffers: 'Qui si tratta. Parti un po’ più in alto e invia offerte a chi mette «mi piace».',
  poshmarkCover: 'Scatta la foto di copertina in verticale, così non verrà tagliata.',
  mercariPriceDrop:
    'Parti poco sopra il tuo obiettivo. Un piccolo ribasso porterà poi nuove visite.',
  mercariHashtags: 'Usa i tre hashtag per altri nomi che chi compra potrebbe cercare.',
  vintedParcel:
    'Imballa prima di scegliere la dimensione del pacco: dopo la vendita non si può cambiare.',
  vintedPhotos: 'Usa solo foto tue. Gli annunci con immagini da catalogo vengono rimossi.',
  depopOutfit: 'Mostra il capo indossato nella prima foto. Qui si compra il look.',
  depopHashtags: 'Scegli fino a cinque hashtag che ne descrivano davvero lo stile.',
  etsyAge: 'Qui vintage significa almeno 20 anni: scopri l’epoca e spiega da cosa la deduci.',
  etsyTags: 'Scrivi i tag come cerca un collezionista: decennio, stile e materiale insieme.',
  offerupHaggling: 'Aspettati prime offerte basse. Decidi il tuo minimo prima di rispondere.',
  offerupReplies: 'Tieni attive le notifiche. Spesso vende chi risponde per primo.',
  craigslistScams: 'Ignora chi chiede un codice di verifica o offre più del dovuto. Sono truffe.',
  mentionOtherListings: 'Qui vendi già oggetti di questo tipo: segnala i tuoi altri annunci.',
  completeProfile:
    'È la tua prima volta qui? Completa prima il profilo, perché non hai ancora recensioni.',
  stateFirmPrice:
    'I tuoi prezzi non sono trattabili: scrivilo nella prima riga per evitare offerte basse.',
  planTransport: 'Indica che veicolo e quante persone servono per il trasporto.',
  meetInPublic: 'Fai la consegna di giorno, in un luogo frequentato.',
  confirmPayment:
    'Consegna solo dopo aver ricevuto il denaro. Lo screenshot di un pagamento non prova nulla.',
  insureParcel:
    'A questo prezzo, spedisci con tracciamento e assicurazione e fotografa l’imballaggio.',
  packFragile: 'Può rompersi in viaggio. Imbottisci la scatola finché nulla si muove.',
  sellAsBundle:
    'La spedizione può costare quanto l’oggetto: proponilo in un lotto con cose simili.',
  weighParcel:
    'Pesa il pacco pronto prima di pubblicare, così la spedizione non ti mangia il guadagno.',
};
