import { convertFromUsd, getItemName, mapPrices } from '@tagworth/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getReportId, getServerPath, type PricedItem, type SavedReport } from '../../domain';
import { useServices } from '../../hooks';
import {
  reportSaved,
  selectDisplayConversion,
  selectItemById,
  selectLanguage,
  selectRateTable,
  useAppSelector,
  useAppStore,
} from '../../store';

/** Issues a report with the language, currency and rate table on display, and stores it. */
export function useCreateReport(item: PricedItem): UseMutationResult<SavedReport, Error, void> {
  const { api } = useServices();
  const store = useAppStore();
  const language = useAppSelector(selectLanguage);
  const { currency, rate } = useAppSelector(selectDisplayConversion);
  const ratesDate = useAppSelector(selectRateTable)?.date;
  const { id: itemId, valuation } = item;

  return useMutation({
    async mutationFn(): Promise<SavedReport> {
      const valuationId = valuation.id;
      const report = await api.createReport({ valuationId, currency, language, ratesDate });
      return {
        id: getReportId(itemId, report.code),
        itemId,
        valuationId,
        code: report.code,
        issuedAt: report.issuedAt,
        pdfPath: getServerPath(report.pdfUrl),
        verifyPath: getServerPath(report.verifyUrl),
        language,
        currency,
        snapshot: {
          itemName: getItemName(valuation, language),
          condition: valuation.condition,
          confidence: valuation.confidence,
          prices: mapPrices(valuation, usdAmount => convertFromUsd(usdAmount, rate, currency)),
        },
      };
    },
    onSuccess(report) {
      // The item can be deleted while the request is in flight.
      if (selectItemById(store.getState(), itemId)) {
        store.dispatch(reportSaved(report));
      }
    },
  });
}
