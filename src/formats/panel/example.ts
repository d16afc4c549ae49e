/** What the Import screen shows as an example. */
export const EXAMPLE_PANEL = [
  'Name, Irish name, Number, Position',
  'Aoife Brannock, Aoife Bhreathnach, 1, Goalie',
  'Niamh Corrigan, , 2, Corner back',
];
