/** "x4", "×4", "4x", "(3x)" and "(2 copies)" after a name, but not the end of "Brick 2 x 4" or "Jeep 4x4". */
const COUNT = String.raw`(?:(?: [-–])? [([]?|(?=×))(?:(?:(?<!\d ?)[x×] |(?<!\d)[x×*])([1-9]\d{0,2})|([1-9]\d{0,2}) ?(?:[x×]|copy|copies))[)\]]?`;
/** A remark may follow: "x2 (foil)". */
const AT_END = String.raw`(?=(?: \([^()]{1,40}\))?$)`;
export const CLEAR_COUNT = new RegExp(COUNT + AT_END);
/** A capital X or a bare figure is as likely a part of the name: "Pilot X2", "Pilot (2)". */
export const ANY_COUNT = new RegExp(String.raw`(?:${COUNT}| \(([1-9]\d?)\))${AT_END}`, 'i');
