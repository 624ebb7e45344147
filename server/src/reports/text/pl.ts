import type { ReportText } from './en';

export const pl: ReportText = {
  labelSeparator: ': ',
  listSeparator: ', ',
  title: 'Raport z wyceny',
  validity: {
    title: 'Ten raport jest ważny',
    body: '„Ważny” oznacza, że raport został wystawiony przez Tagworth. Nie oglądaliśmy przedmiotu ani nie potwierdzaliśmy jego autentyczności.',
  },
  notFound: {
    title: 'Nie znaleziono raportu',
    body: 'Żaden raport nie ma tego kodu. Sprawdź jego 10 znaków lub poproś sprzedającego o nowy raport. Nie polegaj na dokumencie, którego nie da się tu zweryfikować.',
  },
  edits: {
    editedBySeller: 'Zmienione przez sprzedającego',
    photoIdentifiedAs: 'Na zdjęciu rozpoznano',
  },
  fields: {
    itemType: 'Rodzaj',
    brand: 'Marka',
    model: 'Model',
    condition: 'Stan',
    quantity: 'Liczba sztuk',
    working: 'Działa',
    storage: 'Pamięć',
    carrierLock: 'Simlock',
    battery: 'Akumulator',
    metal: 'Metal',
  },
  conditions: {
    new: 'Nowy',
    like_new: 'Jak nowy',
    good: 'Dobry',
    fair: 'Dostateczny',
    poor: 'Zły',
  },
  factValues: {
    yes: 'Tak',
    partly: 'Częściowo',
    no: 'Nie',
    unlocked: 'Bez blokady',
    locked: 'Z blokadą',
    included: 'W zestawie',
    not_included: 'Brak w zestawie',
    base_metal: 'Metal nieszlachetny',
    plated: 'Platerowany',
    silver: 'Srebro',
    gold: 'Złoto',
    platinum: 'Platyna',
  },
  prices: {
    resaleRange: 'Przedział odsprzedaży',
    rangeExplanation: 'Środkowa połowa prawdopodobnych cen sprzedaży',
    quickSale: 'Szybka sprzedaż',
    listPrice: 'Cena ofertowa',
    newPrice: 'Cena nowego',
    unknown: 'Nieznana',
    ifGenuine: 'jeśli to oryginał',
    forAll: 'za {quantity} szt. łącznie',
  },
  confidence: {
    title: 'Pewność',
    body: 'Szansa, że przedmiot rozpoznano poprawnie i że sprzeda się za kwotę od połowy do dwukrotności środka przedziału. Zmiany sprzedającego nigdy jej nie zwiększają.',
  },
  levels: { low: 'Niska', medium: 'Średnia', high: 'Wysoka' },
  basis: {
    title: 'Podstawa wyceny',
    recordCount: 'Liczba rekordów',
    sales: {
      model: 'Sprzedaż tego modelu',
      brand: 'Sprzedaż podobnych przedmiotów tej marki',
      type: 'Sprzedaż przedmiotów tego rodzaju',
    },
    asking: {
      model: 'Ceny ofertowe tego modelu',
      brand: 'Ceny ofertowe podobnych przedmiotów tej marki',
      type: 'Ceny ofertowe przedmiotów tego rodzaju',
    },
    estimate: {
      model:
        'Szacunek typowej ceny tego modelu. Mamy za mało podobnych transakcji lub nie mamy żadnej.',
      brand:
        'Szacunek typowej ceny tej marki. Mamy za mało podobnych transakcji lub nie mamy żadnej.',
      type: 'Szacunek typowej ceny przedmiotów tego rodzaju. Mamy za mało podobnych transakcji lub nie mamy żadnej.',
    },
  },
  cautions: {
    hidden_value: {
      title: 'Może być wart znacznie więcej',
      body: 'Zdjęcie nie pozwala ocenić materiałów, wieku ani rzadkości przedmiotu. Może to zrobić specjalista.',
    },
    often_faked: {
      title: 'Te ceny dotyczą oryginału',
      body: 'Ta marka jest często podrabiana, a zdjęcie nie dowodzi autentyczności przedmiotu.',
    },
  },
  metadata: {
    code: 'Kod raportu',
    issuedDate: 'Wystawiono',
    pricedDate: 'Wyceniono',
    currency: 'Waluta',
    exchangeRate: 'Kurs wymiany',
  },
  scanPrompt: {
    title: 'Zeskanuj, aby zweryfikować raport',
    body: 'Sprawdź, czy strona pokazuje to samo zdjęcie i te same ceny.',
  },
  openPdf: 'Otwórz PDF',
  disclaimer: 'To szacunek, a nie ekspertyza ani gwarantowana cena sprzedaży.',
};
