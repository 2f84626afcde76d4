const createWordSet = (text) => new Set(text.trim().split(/\s+/));

/** Capitalized in ordinary prose, so a capital letter does not show that they identify anyone. */
export const CAPITALIZED_WORDS = createWordSet(`
  january march april may june july august monday friday sunday christmas easter pocono poconos
`);

/** Words that describe any rental. A title made only of these does not identify a property. */
export const RENTAL_WORDS = createWordSet(`
  a and apartment at bath beautiful bed bedroom big bungalow by cabin chalet charming condo cottage
  country cozy dog escape family farm farmhouse frame friendly front getaway guest home homes hot
  house in lake lakefront lakehouse lakeside large little lodge loft log luxury main modern
  mountain my near new of on our pet place pocono poconos pool private properties property quiet
  ranch rental rentals retreat river riverfront rustic second ski small spacious studio summer the
  tiny townhome townhouse tub unit vacation view villa waterfront weekend winter with woods
`);

/** Parts of a display name that identify nobody. */
export const NAME_AFFIXES = createWordSet(`
  and co de dr family homes inc jr la llc mr mrs ms of pocono poconos properties rentals sr st the
`);

/** What the address parser returns as the street of a numbered road. */
export const ROAD_WORDS = createWordSet('highway hwy pa route rt rte sr state us');

/** The words of town names that also occur in prose, as in "a Pocono lake house". */
export const TOWN_WORDS = createWordSet('effort home lake mountain pocono starlight sterling');

/** Personal names that are also ordinary English words. */
export const NAME_WORDS = new Set([
  ...CAPITALIZED_WORDS,
  ...RENTAL_WORDS,
  ...createWordSet(`
    amber an angel art ash autumn baker ball bank banks barn bass beach bear beaver bell berry best
    bill bird black blue bob bond book booth branch bridge bridges bright brook brooks brown buck
    bud burns bush butler call camp carpenter carry case cash chance chase chip chuck church clay
    clean cliff close cook cross crystal dale dawn day days dear do don drew driver early east
    fair faith fall falls fast fee fern field fields fine fish fisher flood flowers ford
    forest foster fox frank free french friend frost gardener gates glass glen gold golden good
    grace grant gray green grey grill grove guy hall hand hardy harmony haven he head high hill
    hills holiday holly hood hope hunt hunter ivy jack joy just key keys king lamb land lane law
    lawn light lily lock long love low major man manor many mark marsh mason max meadow meadows
    miles mills min moon more moss nice nick noble north or page park parks pat patience penny pike
    pine pines pleasant plumber pond porter post power powers price quick rain ray read ready reed
    rice rich ridge rivers rob rock rocky rod rose rush rusty sandy screen sharp short sky smart
    snow so son south spring springs star sterling still stone storm street strong sue
    summers summit sun sunny sweet swift tan to top town trail van wade walker wall walls ward
    waters way weeks well wells west white will wills winters wise wolf wood worth yard you young
  `),
]);
