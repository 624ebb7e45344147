import collections from './collections.json';
import common from './common.json';
import editDetails from './editDetails.json';
import facts from './facts.json';
import home from './home.json';
import item from './item.json';
import items from './items.json';
import listing from './listing.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import report from './report.json';
import scan from './scan.json';
import settings from './settings.json';
import share from './share.json';
import whereToSell from './whereToSell.json';

export const en = {
  collections,
  common,
  editDetails,
  facts,
  home,
  item,
  items,
  listing,
  onboarding,
  paywall,
  report,
  scan,
  settings,
  share,
  whereToSell,
};
