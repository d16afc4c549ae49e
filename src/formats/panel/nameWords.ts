import { fold } from '../../utils';

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/));

/**
 * Common first names that are seldom surnames, without fadas. They only settle what is otherwise
 * a toss-up, such as which half of "Brannock, Aoife" comes first. No name has to be here.
 */
const FIRST_NAMES = setOf(`aaron abbie abby adam aidan ailbhe aimee aine aisling alan alannah
  alex alice amber amelia amy andrew ann anna anne annie aodh aodhan aoibhe aoibheann aoibhin
  aoibhinn aoife ava ben beth billy blathnaid bobby brendan brian brid bridget cadhla cait
  caitlin caitriona callum caoilfhionn caoimhe caoimhin caolan cara cathal catherine ceire
  charlie chloe christopher cian ciara ciaran cillian claire clara clodagh colin colm conal
  conall conor cormac cuan daire daithi dan daniel danny dara darragh darren david dearbhla
  declan deirdre denis diarmuid donal donnacha donncha dylan eabha eadaoin eamon eamonn eanna
  eilis eimear ella ellen ellie emer emily emma enda eoghain eoghan eoin erin eva evan eve evie
  faye fergal fiachra fiadh finn fiona fionn fionnan fodhla freya gary gavin gearoid ger grace
  grainne hannah harry holly hugh ian iarla isabelle isla jack jake james jamie jane jason
  jennifer jessica jim joe john jonathan joseph josh julia kate katie kayla keelin keith kevin
  kieran killian laoise laura lauren leah leo liam lily lisa lorcan lottie louise lucy luke maeve
  maire mairead mairtin margaret maria marie mark mary matthew meabh meadhbh megan mia michael
  micheal mick mikey mohammed molly muhammad muireann naoise nathan neasa niall niamh noah noel
  nora odhran og oisin olivia oonagh oran orla orlaith oscar paddy padraig pat patrick paul
  peadar peter philip pol rachel rebecca ria rian richard riona robert roisin ronan rory rose
  rosie ruairi ruby ruth sadhbh sadie sam saoirse sara sarah seamus sean seanie senan shane
  shauna shona sile sinead siobhan siofra sonny sophie sorcha stephen tadhg tara tessa thomas
  tiarnan tiernan timmy tom tomas tommy tony ultan una william zoe`);

/** Words that open a surname or join its parts, without fadas. */
const PARTICLES = setOf(`o o' ni ui nic mac mag mhic mc bean giolla an na de la le du di da das do
  dos del della van von der den ter al el bin binti ibn st fitz y`);

const wordsOf = (name: string): string[] => fold(name).split(' ');

/** Knows "Mary-Kate" by its first part, and "Bhríd" without its h. */
export function isFirstName(word: string): boolean {
  const [first = ''] = fold(word).split('-');
  return FIRST_NAMES.has(first) || FIRST_NAMES.has(first.replace(/^([bcfmps])h/, '$1'));
}

export const opensWithFirstName = (name: string): boolean => isFirstName(name.split(' ')[0]!);

/** "Mac Giolla Bhríde" is one part, and "Seán Ó Sé" is two. */
export const partCount = (name: string): number =>
  wordsOf(name).filter((word) => !PARTICLES.has(word)).length;

export const opensWithParticle = (name: string): boolean =>
  /^(o|ni|ui|nic|ma[cg]|mc|de|van|von) ./.test(fold(name));

/** A first name with a surname. "Mary Kate" and "Mac Giolla" are each only a half. */
export const isWholeName = (name: string): boolean =>
  name.includes(' ') &&
  !opensWithParticle(name) &&
  !/^(mary|anne?|sarah|john) (kate|jane|marie|joe|paul|ellen|rose)$/.test(fold(name));

/** Above 0 for what looks like a first name, and below 0 for a surname. */
export function firstNameSign(name: string): number {
  if (opensWithFirstName(name)) return 1;
  return opensWithParticle(name) || /^(o'|mc|fitz)/.test(fold(name)) ? -1 : 0;
}

export const hasIrishParticle = (name: string): boolean =>
  /\s(ó|ní|ni|nic|mac|mag|mhic|uí|ui|de)\s/i.test(name);

/** Ends in a surname as Irish spells them: Ó Sé, de Búrca, Breathnach, Chaomhánach. */
export function hasIrishSurname(name: string): boolean {
  const [last = '', before] = wordsOf(name).reverse();
  return (
    hasIrishParticle(name) ||
    (before !== undefined &&
      !isFirstName(last) &&
      /^[bfm]h|(ach|aigh|eir|eid|eal|eis|uin)$/.test(last))
  );
}

/** The last word without what Irish puts around its first letter: Ní Fhallúin gives "falluin". */
export const surnameStem = (name: string): string =>
  wordsOf(name)
    .at(-1)!
    .replace(/^(o'|mc|h(?=[aeiou]))/, '')
    .replace(/^(.)h/, '$1')
    .replace(/^k/, 'c');
