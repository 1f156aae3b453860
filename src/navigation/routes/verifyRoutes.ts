import { AnswerDetailsScreen } from '../../screens/verify/AnswerDetailsScreen';
import { ConsentScreen } from '../../screens/verify/ConsentScreen';
import { RequestEntryScreen } from '../../screens/verify/RequestEntryScreen';
import { RequestNoticeScreen } from '../../screens/verify/RequestNoticeScreen';
import { RequestReviewScreen } from '../../screens/verify/RequestReviewScreen';
import { RequestScanScreen } from '../../screens/verify/RequestScanScreen';
import { SelfieScreen } from '../../screens/verify/SelfieScreen';
import { VerifyResultScreen } from '../../screens/verify/VerifyResultScreen';
import type { ScreenMap } from '../screenMap';

export type VerifyParamList = {
  RequestEntry: undefined;
  RequestScan: undefined;
  RequestNotice: undefined;
  RequestReview: undefined;
  Selfie: undefined;
  Consent: undefined;
  AnswerDetails: undefined;
  VerifyResult: undefined;
};

export const verifyScreens: ScreenMap<VerifyParamList> = {
  RequestEntry: RequestEntryScreen,
  RequestScan: RequestScanScreen,
  RequestNotice: RequestNoticeScreen,
  RequestReview: RequestReviewScreen,
  Selfie: SelfieScreen,
  Consent: ConsentScreen,
  AnswerDetails: AnswerDetailsScreen,
  VerifyResult: VerifyResultScreen,
};
