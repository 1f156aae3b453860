export type AnswerRejection =
  | 'request_mismatch'
  | 'claim_mismatch'
  | 'unreadable_document'
  | 'invalid_issuer_signature'
  | 'altered_data_group'
  | 'unknown_issuer'
  | 'missing_chip_signature'
  | 'invalid_chip_signature'
  | 'contradicted_claim';

export class AnswerRejectionError extends Error {
  readonly rejection: AnswerRejection;

  constructor(rejection: AnswerRejection, detail: string) {
    super(`Rejected (${rejection}): ${detail}`);
    this.rejection = rejection;
  }
}
