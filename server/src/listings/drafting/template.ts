import type { TypeNoun } from '../../catalog/catalog-rows';
import type { Grammar, Template } from '../wording/wording';

export type Slots = Record<string, string | undefined>;
type NounForm = Pick<TypeNoun, 'gender' | 'isPlural'>;

const SLOT = /\{(\w+)\}/g;
const FORMS = /\[([^\]]*)\]/g;

function getFormIndex(noun: NounForm, formCount: number, agreement: Grammar['agreement']): number {
  if (formCount === 2) {
    return noun.isPlural ? 1 : 0;
  }
  if (agreement === 'romance') {
    return (noun.isPlural ? 2 : 0) + (noun.gender === 'f' ? 1 : 0);
  }
  return noun.isPlural ? 3 : ['m', 'f', 'n'].indexOf(noun.gender ?? 'm');
}

export function hasAllSlots(template: Template, slots: Slots): boolean {
  return [...template.matchAll(SLOT)].every(([, slotName = '']) => slots[slotName]);
}

/** Slots are filled last and in one pass, so markup in the seller's text is never interpreted. */
export function renderTemplate(
  template: Template,
  slots: Slots,
  noun: NounForm,
  { agreement }: Grammar,
): string {
  return template
    .replace(FORMS, (_, formList: string) => {
      const forms = formList.split('|');
      return forms[getFormIndex(noun, forms.length, agreement)] ?? '';
    })
    .replace(SLOT, (_, slotName: string) => slots[slotName] ?? '');
}

/** The form that an adjective takes away from its noun, such as after a label. */
export function renderBaseForm(template: Template, { baseFormIndex = 0 }: Grammar): string {
  return template.replace(FORMS, (_, formList: string) => formList.split('|')[baseFormIndex] ?? '');
}
