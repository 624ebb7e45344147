import type { TipTexts } from './en';

export const pl: TipTexts = {
  eraseData: 'Zrób kopię zapasową, wyloguj się z kont i usuń dane przed przekazaniem urządzenia.',
  describeFault:
    'Napisz dokładnie, co działa, a co nie. Majsterkowicze kupują sprzęt ze znaną usterką.',
  showFlaws: 'Pokaż każdą wadę z bliska. Kupujący wybaczają ślady użycia, ale nie niespodzianki.',
  showProof:
    'Ta marka jest często podrabiana, więc pokaż metki, oznaczenia i paragon, jeśli go masz.',
  findHallmark:
    'Poszukaj małej próby, np. 925 lub 585, i zrób jej zdjęcie. Może mocno zmienić cenę.',
  avoidCleaning: 'Sfotografuj obie strony bez odblasków i niczego nie czyść, bo to obniża wartość.',
  findMakersMark:
    'Poszukaj sygnatury lub znaku wytwórcy z tyłu i na spodzie, a potem pokaż je z bliska.',
  checkRecalls:
    'Przed wystawieniem sprawdź komunikaty o wycofaniu i datę ważności. Rodzice o to zapytają.',
  showWholeSet: 'Pokaż wszystkie sztuki na pierwszym zdjęciu i zaznacz, że cena dotyczy kompletu.',
  showPackaging: 'Nie usuwaj metek ani plomb i pokaż je na pierwszym zdjęciu.',
  stateBatteryHealth: 'Napisz, jak długo trzyma bateria. O to kupujący pytają najpierw.',
  measureFlat: 'Podaj szerokość i długość na płasko, bo rozmiary różnią się między markami.',
  showSoles: 'Sfotografuj podeszwy, pięty i metkę z rozmiarem.',
  showBagWear: 'Sfotografuj rogi, uchwyty i podszewkę, bo tam zużycie widać najpierw.',
  giveDimensions:
    'Podaj szerokość, głębokość i wysokość, by kupujący przed przyjazdem wiedział, czy ma miejsce.',
  giveFrameSize: 'Podaj rozmiar ramy i wzrost, do którego pasuje.',
  countPieces:
    'Sprawdź, czy niczego nie brakuje, i napisz o tym. Kompletne zestawy są warte więcej.',
  nameEdition: 'Podaj wydanie i rok oraz sfotografuj kod kreskowy, jeśli jest.',
  recordSound: 'Nagraj krótką próbkę brzmienia dla zainteresowanych.',
  offerDemo: 'Przygotuj wszystko do próby przy odbiorze. Pokaz działania zwykle kończy targowanie.',
  testFunctions: 'Przed wystawieniem wypróbuj każdą funkcję i napisz, które zostały sprawdzone.',
  findModelLabel: 'Znajdź numer modelu na etykiecie i go dodaj. Kupujący po nim szukają.',
  useDaylight: 'Rób zdjęcia w świetle dziennym, na gładkim tle i z kilku stron.',
  ebayPickup: 'Ustaw tylko odbiór osobisty, by nikt nie oczekiwał wysyłki.',
  ebayAuction:
    'Nie wiesz, czy to rzadkość? Na aukcji zdecydują kolekcjonerzy. Zacznij od swojego minimum.',
  ebayTitle: 'Zacznij tytuł od marki i dokładnego modelu, bo to wpisują kupujący.',
  ebaySpecifics: 'Uzupełnij parametry przedmiotu, inaczej filtry wyszukiwania pominą Twoją ofertę.',
  facebookGroups:
    'Często sprzedajesz w tej kategorii, więc dołącz do lokalnych grup i udostępniaj tam ogłoszenia.',
  facebookRenew: 'Minął tydzień bez sprzedaży? Odnów ogłoszenie, by wróciło na górę.',
  poshmarkOffers:
    'Tu się negocjuje. Zacznij nieco wyżej i wysyłaj oferty osobom, które polubią przedmiot.',
  poshmarkCover: 'Zrób zdjęcie główne w pionie, by nie zostało przycięte.',
  mercariPriceDrop:
    'Zacznij nieco powyżej celu. Niewielka obniżka przyniesie później nowe wyświetlenia.',
  mercariHashtags: 'Trzy hasztagi przeznacz na inne nazwy, których mogą szukać kupujący.',
  vintedParcel:
    'Zapakuj przedmiot przed wyborem rozmiaru paczki, bo po sprzedaży nie da się go zmienić.',
  vintedPhotos: 'Używaj tylko własnych zdjęć. Ogłoszenia ze zdjęciami katalogowymi są usuwane.',
  depopOutfit: 'Na pierwszym zdjęciu pokaż ubranie w stylizacji. Tu kupuje się oczami.',
  depopHashtags: 'Wybierz do pięciu hasztagów, które naprawdę opisują styl.',
  etsyAge: 'Vintage oznacza tu co najmniej 20 lat. Ustal wiek przedmiotu i napisz, skąd go znasz.',
  etsyTags: 'Pisz tagi tak, jak szuka kolekcjoner: dekada, styl i materiał razem.',
  offerupHaggling: 'Pierwsze oferty będą niskie. Ustal swoje minimum, zanim odpowiesz.',
  offerupReplies: 'Nie wyłączaj powiadomień. Kto pierwszy odpowie, ten zwykle sprzedaje.',
  craigslistScams: 'Ignoruj prośby o kod weryfikacyjny i propozycje nadpłaty. To oszustwa.',
  mentionOtherListings:
    'Sprzedajesz tu już takie rzeczy, więc wspomnij o swoich pozostałych ogłoszeniach.',
  completeProfile:
    'Pierwszy raz w tym serwisie? Najpierw uzupełnij profil, bo nie masz tu jeszcze opinii.',
  stateFirmPrice:
    'Twoje ceny są ostateczne. Napisz to w pierwszej linii, by uniknąć niskich ofert.',
  planTransport: 'Napisz, jakiego auta i ilu osób potrzeba do transportu.',
  meetInPublic: 'Umów się na przekazanie za dnia, w ruchliwym miejscu.',
  confirmPayment:
    'Wydaj przedmiot dopiero po otrzymaniu pieniędzy. Zrzut ekranu z przelewem niczego nie dowodzi.',
  insureParcel:
    'Przy tej cenie wybierz przesyłkę ubezpieczoną ze śledzeniem i zrób zdjęcia przy pakowaniu.',
  packFragile:
    'Przedmiot może ucierpieć w transporcie. Wypełnij karton tak, by nic się nie ruszało.',
  sellAsBundle:
    'Wysyłka może kosztować tyle co przedmiot, więc zaoferuj go w zestawie z podobnymi.',
  weighParcel: 'Zważ gotową paczkę przed wystawieniem, by wysyłka nie zjadła zysku.',
};
