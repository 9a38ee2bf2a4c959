import { createAssessment } from '../../../test/builders';
import type { BuildingInput } from '../../risk/building';
import type { BuildingSummary } from '../../store/buildings';
import { buildPinsByPriority } from './buildingPins';

function createSummary(id: string, input: Partial<BuildingInput>): BuildingSummary {
  const latestAssessment = createAssessment({ buildingId: id, input });
  const { createdAt } = latestAssessment;
  const building = { ...latestAssessment.input, id, createdAt, updatedAt: createdAt };
  return { building, latestAssessment, assessmentCount: 1 };
}

it('orders pins by origin, then referral, then score', () => {
  const summaries = [
    createSummary('lowScore', { soilClass: 'ZB' }),
    createSummary('highScore', { soilClass: 'ZD' }),
    createSummary('advised', { soilClass: 'ZA', warningSigns: ['CORROSION'] }),
    createSummary('urgent', { soilClass: 'ZA', warningSigns: ['TILT'] }),
    createSummary('origin', { soilClass: 'ZA' }),
  ];

  const pinIds = buildPinsByPriority(summaries, 'origin').map(({ id }) => id);

  expect(pinIds).toEqual(['origin', 'urgent', 'advised', 'highScore', 'lowScore']);
});
