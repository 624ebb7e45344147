export const en = {
  // The item
  eraseData: 'Back it up, sign out of your accounts and erase it before you hand it over.',
  describeFault:
    'Say exactly what works and what doesn’t. People who repair things buy known faults.',
  showFlaws: 'Give each flaw its own close-up. Buyers forgive wear, but not surprises.',
  showProof:
    'This brand is often faked, so show its labels and markings, and the receipt if you have it.',
  findHallmark:
    'Look for a tiny stamp such as 925 or 585 and photograph it. It can change the price a lot.',
  avoidCleaning:
    'Photograph both sides without glare, and don’t clean it: cleaning lowers its value.',
  findMakersMark: 'Check the back and base for a signature or maker’s mark, and show it up close.',
  checkRecalls:
    'Check for safety recalls and any expiry date before you list it. Parents will ask.',
  showWholeSet:
    'Show all the pieces in the first photo, and say that the price is for the whole set.',
  showPackaging: 'Leave any tags or seals on, and show them in the first photo.',
  stateBatteryHealth: 'Say how well the battery holds a charge. It’s the first thing buyers ask.',
  measureFlat: 'Lay it flat and give its width and length, because sizes vary between brands.',
  showSoles: 'Photograph the soles, the heels and the size label.',
  showBagWear: 'Photograph the corners, handles and lining, where wear shows first.',
  giveDimensions: 'Give the width, depth and height, so buyers know it fits before they come.',
  giveFrameSize: 'Give the frame size and the rider height that it suits.',
  countPieces: 'Check that no piece is missing, and say so. Complete sets sell for more.',
  nameEdition: 'Name the edition and year, and photograph the barcode if it has one.',
  recordSound: 'Record a short clip of it being played, ready for buyers who ask.',
  offerDemo: 'Have it ready to try at pickup. Seeing it work ends most haggling.',
  testFunctions: 'Try each function before you list it, and say which ones you checked.',
  findModelLabel: 'Find the model number on its label and add it. Buyers search by it.',
  useDaylight: 'Shoot it in daylight against a plain background, from several sides.',

  // The marketplace
  ebayPickup: 'Set delivery to local pickup only, so nobody expects you to ship it.',
  ebayAuction:
    'Unsure how rare it is? An auction lets collectors decide. Start at the least you’d accept.',
  ebayTitle: 'Start the title with the brand and exact model, since that’s what buyers type.',
  ebaySpecifics: 'Complete the item specifics, or filtered searches will skip your listing.',
  facebookGroups:
    'Since you often sell in this category, join its local groups and share your listings there.',
  facebookRenew: 'Still unsold after a week? Renew the listing to move it back up.',
  poshmarkOffers:
    'Buyers here expect to negotiate. Start a little high, and send offers to people who like it.',
  poshmarkCover: 'Hold your phone upright for the cover photo, so the feed doesn’t crop it.',
  mercariPriceDrop:
    'Start slightly above your target. A small price drop later brings the listing new views.',
  mercariHashtags: 'Use your three hashtags for other names that buyers might search for.',
  vintedParcel:
    'Pack it before you pick a parcel size, because you can’t change that after the sale.',
  vintedPhotos: 'Use only photos that you took. Listings with catalog pictures get removed.',
  depopOutfit: 'Make the first photo show it worn in an outfit. People here shop by look.',
  depopHashtags: 'Pick up to five hashtags that really describe its style.',
  etsyAge:
    'Vintage here means at least 20 years old, so find out when it was made and say how you know.',
  etsyTags: 'Write tags the way a collector searches: decade, style and material together.',
  offerupHaggling: 'Expect low first offers. Decide on your minimum before you answer.',
  offerupReplies: 'Keep notifications on. The first seller to answer often gets the buyer.',
  craigslistScams:
    'Ignore anyone who asks for a verification code or offers to overpay. Both are scams.',

  // The seller's profile, and delivery
  mentionOtherListings:
    'You already sell this kind of item here, so point buyers to your other listings.',
  completeProfile:
    'New to this marketplace? Complete your profile first, as you have no reviews here yet.',
  stateFirmPrice: 'Your prices are firm, so say that in the first line to head off low offers.',
  planTransport: 'Tell buyers what vehicle and how many people it takes to move it.',
  meetInPublic: 'Hand it over somewhere busy, during the day.',
  confirmPayment:
    'Hand it over only once you have the money. A screenshot of a payment proves nothing.',
  insureParcel: 'At this price, send it tracked and insured, and photograph it as you pack.',
  packFragile: 'It can break in transit. Pad it until nothing moves inside the box.',
  sellAsBundle:
    'Shipping may cost as much as the item, so offer it in a bundle with similar things.',
  weighParcel: 'Box it and weigh it before you list, so shipping doesn’t eat your profit.',
};

export type TipTexts = typeof en;
