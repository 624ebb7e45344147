import type { TipTexts } from './en';

export const tr: TipTexts = {
  eraseData: 'Teslim etmeden önce yedek alın, hesaplarınızdan çıkın ve cihazı sıfırlayın.',
  describeFault:
    'Neyin çalışıp neyin çalışmadığını açıkça yazın. Tamirciler arızası belli ürünleri alır.',
  showFlaws: 'Her kusuru yakından çekin. Alıcılar yıpranmayı hoş görür, sürprizi görmez.',
  showProof: 'Bu marka sık taklit edilir. Etiketleri, damgaları ve varsa faturayı gösterin.',
  findHallmark:
    '925 veya 585 gibi küçük bir ayar damgası arayın ve fotoğraflayın. Fiyatı çok değiştirebilir.',
  avoidCleaning: 'İki yüzünü de parlama olmadan çekin ve temizlemeyin; temizlik değerini düşürür.',
  findMakersMark: 'Arkasında ve altında imza veya üretici damgası arayın, yakından gösterin.',
  checkRecalls:
    'İlan vermeden önce geri çağırma duyurularını ve varsa son kullanma tarihini kontrol edin. Ebeveynler sorar.',
  showWholeSet:
    'İlk fotoğrafta tüm parçaları gösterin ve fiyatın takımın tamamı için olduğunu belirtin.',
  showPackaging: 'Etiketleri ve mühürleri sökmeyin, ilk fotoğrafta gösterin.',
  stateBatteryHealth: 'Pilin ne kadar dayandığını yazın. Alıcılar ilk bunu sorar.',
  measureFlat: 'Düz serip enini ve boyunu ölçün; bedenler markaya göre değişir.',
  showSoles: 'Tabanları, topukları ve numara etiketini fotoğraflayın.',
  showBagWear: 'Yıpranmanın ilk görüldüğü köşeleri, sapları ve astarı fotoğraflayın.',
  giveDimensions:
    'Genişlik, derinlik ve yüksekliği yazın; alıcı gelmeden sığıp sığmayacağını bilsin.',
  giveFrameSize: 'Kadro boyunu ve hangi boydaki sürücüye uyduğunu yazın.',
  countPieces: 'Eksik parça olmadığını kontrol edip belirtin. Tam setler daha pahalıya satılır.',
  nameEdition: 'Baskısını ve yılını yazın, varsa barkodunu fotoğraflayın.',
  recordSound: 'Soran alıcılar için çalarken kısa bir video kaydedin.',
  offerDemo: 'Teslimde denenmeye hazır tutun. Çalıştığını görmek pazarlığı çoğu kez bitirir.',
  testFunctions: 'İlan vermeden önce her işlevi deneyin ve hangilerini kontrol ettiğinizi yazın.',
  findModelLabel: 'Etiketteki model numarasını bulup ekleyin. Alıcılar bununla arar.',
  useDaylight: 'Gün ışığında, sade bir fonda ve birkaç açıdan çekin.',
  ebayPickup: 'Kimse kargo beklemesin diye yalnızca elden teslimi seçin.',
  ebayAuction:
    'Nadir olup olmadığını bilmiyor musunuz? Açık artırmada koleksiyoncular karar verir. Kabul edeceğiniz en düşük fiyattan başlayın.',
  ebayTitle: 'Başlığa marka ve tam modelle başlayın; alıcılar bunu yazar.',
  ebaySpecifics: 'Ürün özelliklerini doldurun, yoksa ilanınız filtreli aramalarda çıkmaz.',
  facebookGroups:
    'Bu kategoride sık satış yaptığınız için yerel gruplara katılın ve ilanlarınızı orada paylaşın.',
  facebookRenew: 'Bir haftada satılmadı mı? İlanı yenileyip üst sıralara taşıyın.',
  poshmarkOffers:
    'Burada pazarlık beklenir. Biraz yüksekten başlayın ve beğenenlere teklif gönderin.',
  poshmarkCover: 'Kırpılmaması için kapak fotoğrafını dikey çekin.',
  mercariPriceDrop:
    'Hedefinizin biraz üstünden başlayın. Sonraki küçük bir indirim yeni ziyaretçi getirir.',
  mercariHashtags: 'Üç etiketinizi alıcıların arayabileceği diğer adlar için kullanın.',
  vintedParcel: 'Paket boyutunu seçmeden önce paketleyin; satıştan sonra değiştirilemez.',
  vintedPhotos:
    'Yalnızca kendi çektiğiniz fotoğrafları kullanın. Katalog görselli ilanlar kaldırılır.',
  depopOutfit: 'İlk fotoğrafta bir kombin içinde giyilmiş olarak gösterin. Burada tarz satar.',
  depopHashtags: 'Tarzını gerçekten anlatan en fazla beş etiket seçin.',
  etsyAge:
    'Burada vintage, en az 20 yıllık demektir. Ne zaman üretildiğini öğrenin ve nereden bildiğinizi yazın.',
  etsyTags: 'Etiketleri bir koleksiyoncunun aradığı gibi yazın: dönem, tarz ve malzeme bir arada.',
  offerupHaggling: 'İlk teklifler düşük gelir. Yanıt vermeden önce alt sınırınızı belirleyin.',
  offerupReplies: 'Bildirimleri açık tutun. Çoğu zaman ilk yanıt veren satar.',
  craigslistScams:
    'Doğrulama kodu isteyen veya fazla ödeme teklif edenleri dikkate almayın. İkisi de dolandırıcılıktır.',
  mentionOtherListings:
    'Burada zaten bu tür ürünler satıyorsunuz; alıcıları diğer ilanlarınıza yönlendirin.',
  completeProfile:
    'Bu sitede yeni misiniz? Henüz yorumunuz olmadığı için önce profilinizi tamamlayın.',
  stateFirmPrice: 'Fiyatlarınız sabit; düşük teklifleri önlemek için bunu ilk satırda belirtin.',
  planTransport: 'Taşımak için nasıl bir araç ve kaç kişi gerektiğini yazın.',
  meetInPublic: 'Teslimatı gündüz, kalabalık bir yerde yapın.',
  confirmPayment: 'Parayı almadan teslim etmeyin. Ödeme ekran görüntüsü hiçbir şeyi kanıtlamaz.',
  insureParcel: 'Bu fiyatta takipli ve sigortalı gönderin, paketlerken fotoğraf çekin.',
  packFragile: 'Kargoda kırılabilir. Kutuda hiçbir şey oynamayana kadar dolgu yapın.',
  sellAsBundle: 'Kargo ürün kadar tutabilir; benzer ürünlerle birlikte set olarak sunun.',
  weighParcel: 'Kargo kârınızı eritmesin diye ilan vermeden önce paketleyip tartın.',
};
