import type { ReportText } from './en';

export const tr: ReportText = {
  labelSeparator: ': ',
  listSeparator: ', ',
  title: 'Değerleme raporu',
  validity: {
    title: 'Bu rapor geçerli',
    body: '“Geçerli”, bu raporu Tagworth’ün düzenlediği anlamına gelir. Ürünü incelemedik ve orijinalliğini doğrulamadık.',
  },
  notFound: {
    title: 'Rapor bulunamadı',
    body: 'Bu koda ait bir rapor yok. 10 karakteri kontrol edin veya satıcıdan yeni bir rapor isteyin. Burada doğrulayamadığınız bir belgeye güvenmeyin.',
  },
  edits: {
    editedBySeller: 'Satıcının değiştirdiği bilgiler',
    photoIdentifiedAs: 'Fotoğrafta tanınan ürün',
  },
  fields: {
    itemType: 'Tür',
    brand: 'Marka',
    model: 'Model',
    condition: 'Durum',
    quantity: 'Adet',
    working: 'Çalışıyor',
    storage: 'Depolama',
    carrierLock: 'Operatör kilidi',
    battery: 'Batarya',
    metal: 'Metal',
  },
  conditions: { new: 'Yeni', like_new: 'Yeni gibi', good: 'İyi', fair: 'Orta', poor: 'Kötü' },
  factValues: {
    yes: 'Evet',
    partly: 'Kısmen',
    no: 'Hayır',
    unlocked: 'Kilitsiz',
    locked: 'Kilitli',
    included: 'Dahil',
    not_included: 'Dahil değil',
    base_metal: 'Değerli olmayan metal',
    plated: 'Kaplama',
    silver: 'Gümüş',
    gold: 'Altın',
    platinum: 'Platin',
  },
  prices: {
    resaleRange: 'İkinci el fiyat aralığı',
    rangeExplanation: 'Olası satış fiyatlarının ortadaki yarısı',
    quickSale: 'Hızlı satış',
    listPrice: 'İlan fiyatı',
    newPrice: 'Sıfır fiyatı',
    unknown: 'Bilinmiyor',
    ifGenuine: 'orijinalse',
    forAll: '{quantity} adedin tamamı için',
  },
  confidence: {
    title: 'Güven',
    body: 'Ürünün doğru tanınmış olma ve aralık ortasının yarısı ile iki katı arasında satılma olasılığı. Satıcının değişiklikleri bu oranı asla yükseltmez.',
  },
  levels: { low: 'Düşük', medium: 'Orta', high: 'Yüksek' },
  basis: {
    title: 'Fiyatın dayanağı',
    recordCount: 'Kayıt sayısı',
    sales: {
      model: 'Bu modelin satışları',
      brand: 'Bu markanın benzer ürünlerinin satışları',
      type: 'Bu tür ürünlerin satışları',
    },
    asking: {
      model: 'Bu modelin ilan fiyatları',
      brand: 'Bu markanın benzer ürünlerinin ilan fiyatları',
      type: 'Bu tür ürünlerin ilan fiyatları',
    },
    estimate: {
      model: 'Bu model için tipik fiyat tahmini. Elimizde benzer satış ya çok az ya da hiç yok.',
      brand: 'Bu marka için tipik fiyat tahmini. Elimizde benzer satış ya çok az ya da hiç yok.',
      type: 'Bu tür ürünler için tipik fiyat tahmini. Elimizde benzer satış ya çok az ya da hiç yok.',
    },
  },
  cautions: {
    hidden_value: {
      title: 'Çok daha değerli olabilir',
      body: 'Ürünün malzemesi, yaşı ve nadirliği fotoğraftan anlaşılmaz. Bunu bir uzman belirleyebilir.',
    },
    often_faked: {
      title: 'Bu fiyatlar ürün orijinalse geçerlidir',
      body: 'Bu marka sık taklit edilir ve bir fotoğraf ürünün orijinal olduğunu kanıtlayamaz.',
    },
  },
  metadata: {
    code: 'Rapor kodu',
    issuedDate: 'Düzenlenme tarihi',
    pricedDate: 'Değerleme tarihi',
    currency: 'Para birimi',
    exchangeRate: 'Döviz kuru',
  },
  scanPrompt: {
    title: 'Raporu doğrulamak için tarayın',
    body: 'Sayfada aynı fotoğrafın ve fiyatların göründüğünü kontrol edin.',
  },
  openPdf: 'PDF’yi aç',
  disclaimer: 'Bu bir tahmindir; ekspertiz veya garanti edilen bir satış fiyatı değildir.',
};
