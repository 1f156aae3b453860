import type { TFunction } from 'i18next';

import type { Formatters } from '../../i18n/formatters';
import { formatLocator } from '../../services/validations/locator';
import type { Validation } from '../../services/validations/validation';
import { formatClaimResult } from '../verify/claimText';

export type DisplayStatus = Exclude<Validation['status'], 'pending'> | 'queued' | 'sending';

interface Fact {
  label: string;
  value: string;
}

export interface SentItem {
  text: string;
  isNegative: boolean;
}

export function getDisplayStatus({ status, deliveryPhase }: Validation): DisplayStatus {
  return status === 'pending' ? (deliveryPhase ?? 'sending') : status;
}

export function getTitle(validation: Validation, t: TFunction): string {
  return validation.businessName ?? t(`validations.types.${validation.type}`);
}

/** Why a row is not completed. */
export function getExplanation(validation: Validation, t: TFunction): string | undefined {
  const status = getDisplayStatus(validation);
  const cause = status === 'failed' ? validation.failureReason : status;
  return cause && cause !== 'completed' ? t(`validations.explanations.${cause}`) : undefined;
}

function formatDocument(validation: Validation, t: TFunction): string | undefined {
  const { documentKind, docNumberLast4, documentExpired } = validation;
  if (!documentKind) return undefined;
  const kind = t(`common.documentKinds.${documentKind}`);
  const document = docNumberLast4 ? `${kind} ····\u00a0${docNumberLast4}` : kind;
  return documentExpired ? t('validations.detail.expiredDocument', { document }) : document;
}

function keepPresentFacts(facts: [label: string, value: string | undefined][]): Fact[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function listFacts(validation: Validation, t: TFunction, formatters: Formatters): Fact[] {
  const { issuingCountry, passiveAuth, chipAuthenticity, faceMatchScore } = validation;
  const createdAt = new Date(validation.createdAt);
  return keepPresentFacts([
    [t('validations.detail.document'), formatDocument(validation, t)],
    [t('validations.detail.date'), formatters.formatDate(createdAt, 'shortAndTime')],
    [t('validations.detail.issuer'), issuingCountry && formatters.formatCountry(issuingCountry)],
    [t('validations.detail.genuineness'), passiveAuth && t(`chip.result.verdicts.${passiveAuth}`)],
    [
      t('validations.detail.chipCheck'),
      chipAuthenticity && t(`validations.chipAuthenticity.${chipAuthenticity}`),
    ],
    [
      t('validations.detail.faceScore'),
      faceMatchScore === undefined ? undefined : `${Math.floor(faceMatchScore * 100)}/100`,
    ],
    [t('validations.detail.format'), validation.exportFormat?.toUpperCase()],
    [t('validations.detail.requestId'), validation.requestId],
  ]);
}

export function listSentItems(validation: Validation, t: TFunction): SentItem[] {
  const { claimsSent = [], evidenceSent = [] } = validation;
  return [
    ...claimsSent.map((claim) => ({
      text: formatClaimResult(t, claim),
      isNegative: !claim.result,
    })),
    ...evidenceSent.map((kind) => ({ text: t(`validations.evidence.${kind}`), isNegative: false })),
  ];
}

/** Text for a dispute. It names no document details, which the business may not have received. */
export function formatReceipt(validation: Validation, t: TFunction): string {
  const facts = keepPresentFacts([
    [t('validations.locator'), formatLocator(validation.locator)],
    [t('validations.detail.type'), t(`validations.types.${validation.type}`)],
    [t('validations.receipt.timestamp'), validation.createdAt.slice(0, 19).replace('T', ' ')],
    [t('validations.detail.status'), t(`validations.statuses.${getDisplayStatus(validation)}`)],
    [t('validations.detail.business'), validation.businessName],
    [t('validations.receipt.host'), validation.callbackHost],
    [t('validations.detail.requestId'), validation.requestId],
  ]);
  const sentLines = listSentItems(validation, t).map(({ text }) => `- ${text}`);
  return [
    t('validations.receipt.title'),
    ...facts.map(({ label, value }) => `${label}: ${value}`),
    ...(sentLines.length > 0 ? [`${t('validations.detail.sent')}:`, ...sentLines] : []),
  ].join('\n');
}
