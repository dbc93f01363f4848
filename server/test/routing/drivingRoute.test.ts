import {expect, it} from 'vitest';
import {createDrivingRoute} from '../../src/modules/routing/drivingRoute.js';
import {describeStep} from '../../src/modules/routing/instructions.js';
import {createOsrmStep, OSRM_STEPS} from './osrmSteps.js';

it('joins the step geometries without repeating a point', () => {
  expect(createDrivingRoute(OSRM_STEPS, 'en').points).toEqual([
    {lat: 39.7, lng: 116.7},
    {lat: 39.7005, lng: 116.7},
    {lat: 39.701, lng: 116.7},
    {lat: 39.701, lng: 116.701},
  ]);
});

it('gives each step the index of its maneuver', () => {
  const {steps} = createDrivingRoute(OSRM_STEPS, 'en');

  expect(steps.map(step => step.pointIndex)).toEqual([0, 2, 3]);
});

it('rounds the totals after adding the steps', () => {
  expect(createDrivingRoute(OSRM_STEPS, 'en')).toMatchObject({
    distanceM: 197,
    etaS: 31,
  });
});

it.each([
  ['turn', 'sharp left', 'sharpLeft'],
  ['off ramp', 'slight right', 'slightRight'],
  ['continue', 'uturn', 'uTurn'],
  ['new name', 'straight', 'straight'],
  ['notification', undefined, 'straight'],
  ['notification', null, 'straight'],
  ['rotary', 'right', 'roundabout'],
  ['depart', 'left', 'depart'],
  ['arrive', 'left', 'arrive'],
])('classifies type %s with modifier %s as %s', (type, modifier, expected) => {
  const step = createOsrmStep({maneuver: {type, modifier}});

  expect(describeStep(step, 'en').maneuver).toBe(expected);
});

it('names the exit of a roundabout', () => {
  const step = createOsrmStep({
    maneuver: {type: 'roundabout', modifier: 'right', exit: 2},
  });

  expect(describeStep(step, 'en').instruction).toBe(
    'Enter the roundabout and take the 2nd exit onto Xiji Road',
  );
});

it('omits the name of an unnamed road', () => {
  expect(describeStep(createOsrmStep({name: ''}), 'en').instruction).toBe(
    'Turn right',
  );
});

it('uses the number of a road that has no name', () => {
  expect(
    describeStep(createOsrmStep({name: '', ref: 'G103'}), 'en').roadName,
  ).toBe('G103');
});

it('writes a turn at a named junction in Chinese', () => {
  const step = createOsrmStep({name: '西集路', junction_name: '西集桥'});

  expect(describeStep(step, 'zh-Hans').instruction).toBe('右转，驶入西集路');
});

it.each([
  [undefined, '到达目的地'],
  ['slight right', '目的地在道路右侧'],
  ['left', '目的地在道路左侧'],
])('writes an arrival with modifier %s as %s', (modifier, expected) => {
  const step = createOsrmStep({maneuver: {type: 'arrive', modifier}});

  expect(describeStep(step, 'zh-Hans').instruction).toBe(expected);
});
