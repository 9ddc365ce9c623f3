// What people at a field say for each idea, whatever the Guide calls it. In each list:
// - Slashes separate words that can stand in one place, and a leading slash makes the place optional.
//   So "keep/kept /ball out" includes "kept out".
// - A period stands for the end of the search.
// - A hyphenated word may be typed as one word or as two.
// - Regular endings, and the small words that words.js skips, need no listing.
// The longest phrase wins, so "missed a play" is a mistake and not a shot that missed.

const GOALIE = 'goalie/keeper/goalkeeper/goaltender/gk';
const CHILD = 'son/daughter/kid';
const US = 'we/us/our';
const THEM = 'they/them/their/opponent';
const CAGE = 'goal/net/cage';
const PLAYER = 'man/men/woman/player/girl/guy/kid/person/attacker';
const PERIOD = 'period/quarter/qtr/half/halves';
const GOT = 'get/got';
const WENT = `go/goes/went/gone/${GOT}`;
const CREPT = 'sneak/snuck/slip/squeak/squeeze/trickle/dribble/roll/leak/squirt/spun';
const SENT = 'put/knock/kick/tip/deflect/bat/push/rake/threw/throw';
const CHANGE = 'change/switch/swap/sub/replace/rotate';
const RATE = 'percent/percentage/pct/perc/rate/ratio';

// Whose goal it was depends on who is named and on what they did. Every pair of the two becomes a
// phrase, so a longer list here slows the first search.
const OUR_TEAM = [`${US}/team`, 'our team/side'];
const OUR_PLAYERS = `our boy/attack/offense/middie/${PLAYER}`;
const ANY_OF_OURS = [...OUR_TEAM, OUR_PLAYERS, `/our ${GOALIE}/${CHILD}`];
const THEIR_TEAM = ['their/other/opposing team/side', 'their goalie'];
const SCORED = [
  'score',
  `/${GOT}/made goal/point`,
  'got another goal',
  'got one .',
  'put/shot/got /one in ./net/goal',
];
const CONCEDED = [
  `/${GOT} scored on ./again`,
  'give/gave up goal',
  'allow goal',
  'let /one/goal in .',
];
const sentences = (subjects, deeds) =>
  subjects.flatMap((who) => deeds.map((deed) => `${who} ${deed}`)).join(', ');

export const everydayWords = {
  // Shots
  shot: `shot, shoot, rip`,
  stopping: `save, stop, block, catch, caught, stuff, stone, rob, deny, snag, smother, trap, stuck,
    lodged, hold/held on, bobble, cover, sat/fell/jump/lay on ball, slap, absorb,
    keep/kept /ball out, stay out, knock/kick/bat/swat/turn/push /ball away/down/aside,
    ${GOT} piece, ${GOALIE} ${GOT} ., ${WENT}/shot in/into front/way/stick/pocket, not ${WENT} in,
    not score/cross, almost/nearly ${WENT} in, almost/nearly score, would have gone in,
    save/stop/block/prevent goal`,
  hitting: `hit, bounce, deflect, deflection, ricochet, tip, touch, graze, nick, glance, clip,
    struck, carom, kick, redirect, nail`,
  bodyAndGear: `body, head, face, neck, throat, shoulder, chest, stomach, belly, arm, elbow, wrist,
    hand, thumb, finger, hip, butt, thigh, leg, knee, shin, ankle, foot, feet, toe, helmet, mask,
    face-mask, pad, protector, glove, cleat, shoe, jersey, gear, stick, shaft, handle, mesh`,
  pipe: `pipe, post, goal-post, cross-bar, bar, pole, frame, iron, metal, upright, rim, ping,
    clank, ding, doink`,
  missing: `wide, high, miss, miss ., sail, ${WENT}/flew/bounce/shot over/left/right/behind .,
    bad shot, off target/frame/${CAGE}, miss/over/past/above/beside ${CAGE},
    side/top/outside of ${CAGE}, over top, not /even on/at/near/hit/reach ${CAGE}/target/frame,
    ${WENT}/flew/roll past/by ${CAGE}, ${WENT} in/into side of ${CAGE}, air-ball, nowhere near`,
  // "She missed it" may be about the shooter or about the goalie.
  missedIt: `miss .`,
  goal: `goal, point, net`,
  scoring: `score, concede, give/gave up, give/gave one up, let/allow /in/up goal, scored on,
    ${sentences(['they/opponent', ...THEIR_TEAM], SCORED)},
    ${sentences(ANY_OF_OURS, [...CONCEDED, `${GOT} goal against ./us`])},
    ${US} ${GOT} scored on, goal against, goal for ${THEM}, ${THEM} goal,
    ${WENT}/${CREPT} in/into/past/by/through/thru,
    let /one/ball/shot in/through/by/past, not stop/save/block/reach, miss save .,
    ${GOALIE} miss /ball ., ${SENT}/bounce/drop /ball in/into ${CAGE}, bounce in, ${SENT} /ball in,
    in off, in ., in/into ${CAGE}, back of ${CAGE}, beat, beaten, cross/over /goal line, bar down,
    trickle, goal/score/point on/against us, past/behind /our ${GOALIE} ., ${SENT} /ball past`,
  easy: `easy, soft, softie, weak, slow, cheap, lazy, routine, simple, savable, saveable,
    stoppable, should-save, should/could have /save/stop/caught, shouldnt have, should stop,
    bad/dumb/stupid/ugly/terrible/awful goal, far /away/out, long shot/range, distance, lob,
    floater, roller, dribbler, muffin, gimme, freebie, gift, whiff, not ready, fault,
    ${GOALIE} mess/screw up, ${GOALIE} /made mistake/error,
    usually/normally save/stop/${GOT}/has/make`,
  hard: `hard/great/good/tough/perfect shot, unstoppable, unsavable, no chance,
    not /${GOALIE} fault, screen, point blank, close range, up close, doorstep, break-away,
    fast break, one on one, 1 on/v 1, quick stick, top corner/shelf, five-hole, 5 hole,
    between/through/thru legs, nutmeg, ${GOALIE} not see/saw`,
  ourGoal: `${sentences([...OUR_TEAM, OUR_PLAYERS], SCORED)},
    ${sentences(THEIR_TEAM, CONCEDED)}, we ${GOT} one,
    goal/point/score for ${US}, ${GOALIE}/${CHILD} score, ${GOALIE} goal,
    ${GOALIE}/${CHILD} ${GOT}/made goal, coast to coast, assist`,
  oddGoal: `own ${CAGE}, /score on ourselves/himself/herself/themselves/itself,
    own player/team score/${SENT}, in himself/herself/ourselves, empty/open ${CAGE},
    no/nobody ${GOALIE}, nobody in ${CAGE}, ${GOALIE} out of ${CAGE}, ${GOALIE} not in ${CAGE},
    ${GOALIE} pulled, defender/defense/teammate ${SENT} /ball in/into, two/2 point/pointer/pt, pll`,
  rebound: `rebound, put-back goal, first/second/another shot/chance/save,
    pop/bounce/spit back out, double/two/2/three/3 save/shot, back to back, shot/shoot again,
    second one/${WENT}, follow-up, garbage, save/stop/block and/then clear/outlet/pick/scoop/grab`,
  next: `then, after, again`,

  // Whistles
  unevenSides: `penalty, penalize, card, yellow, green, red, box, flag, emo, ppg, power-play,
    man-up, man-down, ${PLAYER} up/down/short/advantage, up/down/short /one/two/1/2 ${PLAYER},
    extra/more/fewer/less/missing ${PLAYER}, short-handed, one/two/1/2 less/fewer/short,
    play/we short, outnumber, uneven, even strength/sides, advantage, 4/5/6/7 on/v/vs 3/4/5/6/7,
    sent off, eject, serve, releasable, ${PLAYER}/defender/middie off/out .,
    ${PLAYER}/defender/middie sitting/kneeling`,
  foul: `foul, technical, slash, trip, cross-check, roughness, unsportsmanlike`,
  whistle: `whistle, horn, buzzer, bell, wave/waive/call/wipe /goal off/back, disallow, overturn,
    goal /${GOT} taken away/back/off, took /goal away/back goal, took goal away/back/off,
    not count, dead ball/play, time/clock /ran/run out goal/shot, time/clock ran/run out,
    time/clock expire, illegal stick, interference, crease violation/dive/call, dive/dove goal,
    dive/dove in/into crease, goal/score/shot/save as/at/when/after ${PERIOD}/game/time end,
    last second`,
  noGoal: `no goal`,
  referee: `ref, referee, umpire, ump, official, call, blew, blown`,
  freePosition: `free position/shot, 8/eight m/meter/metre/yard, 12 m/meter, eight, arc, fan, hash,
    penalty/foul shot, shooting space, obstruction, 3/three second`,
  girls: `girls, women, ladies`,
  crease: `crease, /goal circle, crease violation/call`,
  stepping: `step, stood, land`,

  // Who has the ball
  defender: `defender, defense, defence, defenseman, defensemen, d, d/long pole, lsm, teammate,
    middie, midfielder, our/own ${PLAYER}`,
  attacker: `attacker, attackman, shooter`,
  opponents: `${THEM}, other team`,
  clearing: `clear, outlet, break-out, up-field, down-field, mid-field, mid-line, half-field,
    half-way, half/center/restraining line, ${WENT}/over/past/cross /past/over half/midfield/50,
    off-side, ride, ran/run/carry/walk/brought/took /ball up/out, to /our attack/offense,
    other end/side, transition`,
  passing: `pass, throw, threw, thrown, toss, chuck, launch, heave, feed, in stride, lead`,
  losing: `turn-over, turn /ball over, lose, lost, drop, fumble, strip, give-away, fail, cough,
    give/gave/throw/threw /ball away, give/gave /ball to/back, bad/wild/missed pass/throw,
    overthrow, overthrew, overthrown, ${GOT} checked/stripped, to other/wrong team, to ${THEM},
    ${THEM} ${GOT}/took/stole /ball/back .,
    ${THEM}/attacker/attackman took/stole/knock/check/strip/intercept, stolen,
    knock/check /ball out of ${GOALIE}, attacker/attackman/they knock /ball out/loose`,
  intercepting: `intercept, interception, pick /ball/pass/one off, ${GOT} picked /off`,
  outOfBounds: `out of bounds/play, oob, side-line, threw/throw/step /ball out`,
  tooLong: `too long, 4/four/10/ten/20/twenty second/sec, crease count, failure to advance,
    back in/into crease/circle`,
  looseBall: `ground-ball, gb, loose, scoop, pick-up, pick/scoop /ball/one up, off/on ground,
    scrum, scramble, rake, clamp, contested, uncontested, recover, grab,
    ${GOT}/won/win ball/possession`,
  takingAway: `cause/force turn-over, cause, force, ct, steal, stole, take-away, check, poke,
    take/took ball, knock /ball loose/out, knock/bat/block/deflect/tip /down/their pass,
    broke/break up, strip attacker/attackman/ball, intercept/caught/catch their,
    snag/grab/stole/caught/catch feed, snag/grab/stole pass, ${GOALIE} pick /ball/one off,
    ${GOALIE} intercept/interception, made them/attacker drop/lose, lay/laid out, deck`,
  endLine: `end-line, run-out, ran/run out shot, chase, race, closest, back up shot, back shot up`,
  faceOff: `face-off, fogo, draw`,

  // Watching
  notSeeing: `not see/look/watch/notice/paying/tell, look away/down/at, distract, bathroom,
    miss what, on phone, no idea, what happened, blink, view, talking, snack, step/walk away,
    arrive/came late`,
  unsure: `not sure/know, unsure, guess, maybe, doubt`,
  film: `film, video, tape, footage, replay, hudl, youtube, stream, from recording,
    past/old/yesterday/previous game, last week, after fact`,

  // Running a game
  switching: `${CHANGE} /in/out ${GOALIE}, ${GOALIE} ${CHANGE}, switch, swap, sub, substitute,
    substitution, new/other/another/second/different/back-up/nd ${GOALIE},
    back-up ${WENT}/came/come in, back-up in, ${GOALIE} came/come in, pull ${GOALIE}, relief,
    injure, injury, hurt, bench`,
  period: `${PERIOD}, half-time, over-time, ot, q, sudden death/victory,
    ${CHANGE}/advance ${PERIOD}, ${PERIOD} end/over/plus, end /of /first/second/third ${PERIOD}`,
  pausing: `time-out, pause, resume, continue, leave, /rain/lightning/weather delay, battery,
    phone die/died/call/lock, app close/crash, close app, come back, running clock, mercy`,
  tapping: `tap, press, click, button, enter, log, mark`,
  mistake: `wrong, mistake, oops, error, incorrect, mess/screw up, fix, correct, edit, change,
    forgot, forget, not tap/record/log/enter/press/click/mean/switch/change,
    not hit next/period/switch/button, meant, miss play/tap, miss tapping/recording,
    add /missed/missing/extra play/save/goal/clear, earlier, instead, duplicate, twice,
    double tap/count/click, too many`,
  accident: `accident, accidental, accidentally, accidently`,
  undoing: `undo, redo, take/put back, go back ., wrong button/thing, fat finger,
    tap/press/click/enter/log/mark/record/put /as save/goal/clear but,
    accidentally/accidently tap/press/click/add, accidentally/accidently hit save/goal/clear/team,
    hit save/clear, hit goal against, hit team goal`,
  deleting: `delete, remove, erase, cancel, trash, subtract, ${GOT} rid, start over,
    take away/off save/goal/point`,
  wrongGoalie: `wrong /starting ${GOALIE}/${CHILD}/starter/name/${PERIOD}, ${PERIOD} wrong,
    reverse, mix up, back /to/one /last/previous ${PERIOD}, previous ${PERIOD},
    skip/miss ${PERIOD}, miss /${GOALIE} switch/sub/change`,
  tooSoon: `/too early/soon`,
  ending: `end, finish, done, final, game over, stop game/recording/tracking, wrap up,
    we won/lost .`,
  wrongScore: `scoreboard, score wrong/off/incorrect/different, score not,
    wrong/final/fix/change/edit/correct/set/adjust /final score, no result, app say/show`,
  oddEnd: `forfeit, no-show, not show, lightning, thunder, storm, weather, rain, abandon, suspend,
    game /${GOT} call/stop/cancel/cancelled /off, cut short, end/stop early, shoot-out,
    brave-heart, tie-break, tie-breaker, tie, tied`,
  sharing: `share, give/show stats/game/result, send, sent, text, email, message, print, export,
    csv, excel, spreadsheet, summary, recruit, recruiter`,
  wholeGame: `delete/remove/erase/cancel/edit /old/whole/test/practice game, rid of /test game,
    wrong/change/edit/fix date/opponent/location`,
  backingUp: `back-up, back up game/data/stats, restore, import, transfer, sync, icloud, cloud,
    new/another/other/second/lose/lost/switch/change/two phone/device/iphone/ipad,
    save/keep/lose data/game/stats, data/game/stats save, uninstall`,
  phone: `phone, iphone, ipad, tablet, android, device, data`,
  signal: `signal, wi-fi, internet, off-line, on-line, service, reception, connection, cell,
    airplane, account, log-in, sign in, privacy`,

  // Numbers
  percent: RATE,
  savePct: `save/sv/sav ${RATE}/average/avg, sv, svpct`,
  clearPct: `clear ${RATE}`,
  ggs: `ggs, /goalie game score, rating, grade`,
  gaa: `gaa, ga average/avg, goal against/allowed average/avg, goal /against/allowed per game,
    average/avg goal`,
  ga: `ga`,
  shotsOnGoal: `sog, shot on ${CAGE}/target, shot faced/count/total/button, total/many shot`,
  benchmark: `benchmark, elite, compare, age, year old, yo, u, th grade/grader, youth, jv, varsity,
    high/middle school, hs, college, ncaa, d 1/2/3, level, beginner,
    good/decent/normal/typical ggs, good/decent/normal/typical/average save/sv ${RATE}`,
  good: `good, bad, decent, average, normal, typical, ok, okay`,
  low: `low, lower, negative, minus, drop, went/go down`,
  minutes: `minute, playing time, time played, time in ${CAGE}, clock`,
  totals: `season stats/total/number, whole season, career, totals, trend`,
  gamesPlayed: `gp, gs, game played/started, appearance`,
  record: `record, win, loss`,
  severalGoalies: `two/2/both/multiple/several ${GOALIE}, split`,
  official: `box score, score-book, official stats/book/number, coach stats/number, maxpreps`,
  placement: `placement, location, zone, which corner, heat-map, shot map/chart, where shot/goal`,
  stickSide: `stick/weak/strong side, off-stick, lefty, righty, left/right handed`,
};
