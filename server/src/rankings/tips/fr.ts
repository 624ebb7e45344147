import type { TipTexts } from './en';

export const fr: TipTexts = {
  eraseData:
    'Sauvegardez vos données, déconnectez vos comptes et réinitialisez l’appareil avant de le remettre.',
  describeFault:
    'Dites précisément ce qui fonctionne ou non. Les réparateurs achètent les pannes connues.',
  showFlaws:
    'Montrez chaque défaut en gros plan. Les acheteurs pardonnent l’usure, pas les surprises.',
  showProof:
    'Cette marque est souvent contrefaite\u00A0: montrez étiquettes et marquages, et la facture si vous l’avez.',
  findHallmark:
    'Cherchez un petit poinçon, comme 925 ou 585, et photographiez-le. Il peut beaucoup changer le prix.',
  avoidCleaning:
    'Photographiez les deux faces sans reflet et ne nettoyez rien\u00A0: cela ferait baisser la valeur.',
  findMakersMark:
    'Cherchez une signature ou une marque de fabricant au dos et dessous, et montrez-la de près.',
  checkRecalls:
    'Vérifiez les rappels de sécurité et une éventuelle date limite avant de publier. Les parents le demanderont.',
  showWholeSet:
    'Montrez toutes les pièces sur la première photo et précisez que le prix vaut pour le lot.',
  showPackaging:
    'Laissez les étiquettes et les scellés en place, et montrez-les sur la première photo.',
  stateBatteryHealth:
    'Indiquez si la batterie tient bien la charge. C’est la première question des acheteurs.',
  measureFlat:
    'Donnez la largeur et la longueur à plat, car les tailles varient selon les marques.',
  showSoles: 'Photographiez les semelles, les talons et l’étiquette de pointure.',
  showBagWear: 'Photographiez les coins, les anses et la doublure, là où l’usure apparaît d’abord.',
  giveDimensions:
    'Donnez largeur, profondeur et hauteur, pour que l’acheteur sache si cela rentre avant de venir.',
  giveFrameSize: 'Indiquez la taille du cadre et la stature à laquelle il convient.',
  countPieces:
    'Vérifiez qu’aucune pièce ne manque et dites-le. Un ensemble complet se vend plus cher.',
  nameEdition: 'Précisez l’édition et l’année, et photographiez le code-barres s’il y en a un.',
  recordSound: 'Enregistrez un court extrait joué, pour les acheteurs qui le demandent.',
  offerDemo: 'Prévoyez un essai lors du retrait. Une démonstration coupe court au marchandage.',
  testFunctions:
    'Essayez chaque fonction avant de publier et dites lesquelles vous avez vérifiées.',
  findModelLabel:
    'Relevez la référence du modèle sur l’étiquette et ajoutez-la. Les acheteurs la recherchent.',
  useDaylight: 'Prenez les photos à la lumière du jour, sur fond uni et sous plusieurs angles.',
  ebayPickup:
    'Choisissez uniquement la remise en mains propres, pour que personne n’attende un envoi.',
  ebayAuction:
    'Un doute sur sa rareté\u00A0? Aux enchères, les collectionneurs tranchent. Partez du minimum que vous accepteriez.',
  ebayTitle:
    'Commencez le titre par la marque et le modèle exact\u00A0: c’est ce que tapent les acheteurs.',
  ebaySpecifics:
    'Complétez les caractéristiques de l’objet, sinon les recherches filtrées ignoreront votre annonce.',
  facebookGroups:
    'Vous vendez souvent dans cette catégorie\u00A0: rejoignez ses groupes locaux et partagez-y vos annonces.',
  facebookRenew:
    'Toujours pas de vente après une semaine\u00A0? Renouvelez l’annonce pour la faire remonter.',
  poshmarkOffers:
    'Ici, on négocie. Partez un peu haut et envoyez une offre aux personnes qui aiment l’article.',
  poshmarkCover: 'Prenez la photo de couverture à la verticale, pour qu’elle ne soit pas rognée.',
  mercariPriceDrop:
    'Partez un peu au-dessus de votre objectif. Une petite baisse relancera ensuite les vues.',
  mercariHashtags:
    'Réservez vos trois hashtags aux autres noms que les acheteurs pourraient chercher.',
  vintedParcel:
    'Emballez avant de choisir le format du colis, car il ne se modifie plus après la vente.',
  vintedPhotos:
    'N’utilisez que vos propres photos. Les annonces avec des images de catalogue sont supprimées.',
  depopOutfit: 'Montrez le vêtement porté sur la première photo. Ici, on achète un look.',
  depopHashtags: 'Choisissez jusqu’à cinq hashtags qui décrivent vraiment son style.',
  etsyAge:
    'Ici, vintage veut dire au moins 20 ans\u00A0: datez l’objet et expliquez comment vous le savez.',
  etsyTags:
    'Rédigez les tags comme cherche un collectionneur\u00A0: décennie, style et matière ensemble.',
  offerupHaggling:
    'Attendez-vous à des premières offres basses. Fixez votre minimum avant de répondre.',
  offerupReplies:
    'Laissez les notifications activées. Le premier à répondre emporte souvent la vente.',
  craigslistScams:
    'Ignorez quiconque demande un code de vérification ou propose de payer plus. Ce sont des arnaques.',
  mentionOtherListings:
    'Vous vendez déjà ce type d’objet ici\u00A0: renvoyez les acheteurs vers vos autres annonces.',
  completeProfile:
    'Vous débutez sur ce site\u00A0? Complétez d’abord votre profil, car vous n’y avez pas encore d’avis.',
  stateFirmPrice:
    'Vos prix sont fermes\u00A0: dites-le dès la première ligne pour éviter les offres basses.',
  planTransport: 'Précisez quel véhicule et combien de personnes il faut pour le transport.',
  meetInPublic: 'Faites la remise de jour, dans un lieu fréquenté.',
  confirmPayment:
    'Ne remettez rien avant d’avoir l’argent. Une capture d’écran de paiement ne prouve rien.',
  insureParcel: 'À ce prix, choisissez un envoi suivi et assuré, et photographiez l’emballage.',
  packFragile:
    'L’objet peut casser en route. Calez-le jusqu’à ce que rien ne bouge dans le carton.',
  sellAsBundle:
    'L’envoi peut coûter autant que l’objet\u00A0: proposez-le en lot avec des articles similaires.',
  weighParcel: 'Pesez le colis emballé avant de publier, pour que l’envoi ne mange pas votre gain.',
};
