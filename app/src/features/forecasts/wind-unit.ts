import { windUnitFor, type WindUnit } from '@surf/core/forecasts';
import { useAccount } from '@/features/accounts';
import { useLocale } from '@/platform/i18n';

export const useWindUnit = (): WindUnit => windUnitFor(useAccount().data?.windUnit, useLocale());
