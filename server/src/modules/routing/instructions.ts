import createInstructionCompiler from 'osrm-text-instructions';
import type {OsrmStep} from '../../clients/routingClient.js';
import type {Language} from '../../http/schemas.js';
import type {Maneuver, RouteStep} from './schemas.js';

const compiler = createInstructionCompiler('v5');

const MANEUVERS_BY_TYPE: Record<string, Maneuver> = {
  depart: 'depart',
  arrive: 'arrive',
  roundabout: 'roundabout',
  rotary: 'roundabout',
};

const MANEUVERS_BY_MODIFIER: Record<string, Maneuver> = {
  uturn: 'uTurn',
  'sharp left': 'sharpLeft',
  left: 'left',
  'slight left': 'slightLeft',
  'slight right': 'slightRight',
  right: 'right',
  'sharp right': 'sharpRight',
};

// The library's arrival sentences are in the past tense, and its Chinese ones are ungrammatical.
const ARRIVAL_INSTRUCTIONS = {
  en: {
    ahead: 'Arrive at the venue',
    left: 'The venue is on the left',
    right: 'The venue is on the right',
  },
  'zh-Hans': {
    ahead: '到达目的地',
    left: '目的地在道路左侧',
    right: '目的地在道路右侧',
  },
};

function createInstruction(step: OsrmStep, language: Language): string {
  const modifier = step.maneuver.modifier ?? 'straight';
  if (step.maneuver.type === 'arrive') {
    const side = (['left', 'right'] as const).find(name =>
      modifier.endsWith(name),
    );
    return ARRIVAL_INSTRUCTIONS[language][side ?? 'ahead'];
  }
  return compiler.compile(language, {
    ...step,
    // The library throws without a modifier, and its junction_name sentences have no Chinese translation.
    maneuver: {...step.maneuver, modifier},
    junction_name: undefined,
  });
}

export function describeStep(
  step: OsrmStep,
  language: Language,
): Pick<RouteStep, 'maneuver' | 'instruction' | 'roadName'> {
  const {type, modifier} = step.maneuver;
  return {
    maneuver:
      MANEUVERS_BY_TYPE[type] ??
      MANEUVERS_BY_MODIFIER[modifier ?? ''] ??
      'straight',
    instruction: createInstruction(step, language),
    roadName: compiler.getWayName(language, step),
  };
}
