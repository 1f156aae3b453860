import type { FaceMatchResult } from '../../ports/faceMatcher';
import type { InspectedDocument } from '../document/inspectedDocument';
import type { CalendarDate } from '../document/mrzDates';
import { isHolderConfirmed } from '../face/matchScore';
import type { RequestedClaim } from './claim';
import { isOfAge } from './isOfAge';
import { matchName } from './matchName';

export interface ClaimFacts extends Pick<InspectedDocument, 'mrz'> {
  today: CalendarDate;
  additionalDetails?: InspectedDocument['additionalDetails'];
  faceResult?: FaceMatchResult;
}

export function evaluateClaim(claim: RequestedClaim, facts: ClaimFacts): boolean {
  const { mrz, today, additionalDetails, faceResult } = facts;
  switch (claim.kind) {
    case 'age_over':
      return isOfAge(claim.param, mrz.birthDate, today, additionalDetails?.fullBirthDate);
    case 'name_match':
      return matchName(claim.param, mrz, additionalDetails?.fullName);
    case 'holder':
      return faceResult !== undefined && isHolderConfirmed(faceResult);
  }
}
