const wordsIn = (list: string): ReadonlySet<string> => new Set(list.split(/\s+/));

/** What a sports card prints besides its player: makers, product lines, positions and leagues. */
export const TRADE_WORDS = wordsIn(
  `topps panini donruss bowman fleer upper deck prizm optic mosaic select chrome finest heritage stadium club score
  skybox hoops contenders chronicles refractor rookie rookies rated rc debut draft pick prospect prospects guns
  autograph certified issue edition series card cards star stars team league baseball basketball football hockey soccer
  nba nfl mlb nhl ufc fc pitcher catcher outfield outfielder infielder shortstop base baseman hitter guard forward
  center quarterback receiver linebacker running back wide tight end defense goalie wing`,
);

/** The places and nicknames of North America's major teams. A few are also people's names, so none rules a line out. */
export const TEAM_WORDS = wordsIn(
  `anaheim angeles antonio arizona atlanta baltimore bay boston brooklyn buffalo calgary carolina charlotte chicago
  cincinnati city cleveland colorado columbus dallas denver detroit diego edmonton england florida francisco golden
  houston indiana indianapolis jacksonville jersey kansas las los louis memphis miami milwaukee minnesota montreal
  nashville new oakland oklahoma orlando orleans ottawa philadelphia phoenix pittsburgh portland sacramento san seattle
  st state tampa tennessee texas toronto united utah vancouver vegas washington winnipeg york
  angels astros athletics avalanche bears bengals bills blackhawks blazers blue blues braves brewers broncos browns
  bruins buccaneers bucks bulls canadiens canucks capitals cardinals cavaliers celtics chargers chiefs clippers colts
  commanders cowboys cubs devils diamondbacks dodgers dolphins ducks eagles expos falcons flames flyers giants
  grizzlies guardians hawks heat hornets hurricanes islanders jackets jaguars jays jazz jets kings knicks knights kraken
  lakers leafs lightning lions magic maple mariners marlins mavericks mets nationals nets nuggets oilers orioles pacers
  packers padres panthers patriots pelicans penguins phillies pirates pistons predators raiders rams rangers raptors
  ravens rays red reds rockets rockies royals sabres saints seahawks senators sharks sox spurs steelers suns
  supersonics texans thunder tigers timberwolves titans trail twins vikings warriors wild wings wizards yankees`,
);
