import { CATEGORIES, CATEGORY_LABELS, type Category } from '@/constants/categories';

import { TEMPLATES, type Template } from './templates';
import { createTextMatcher } from './text';

interface TemplateSection {
  category: Category;
  templates: Template[];
}

export const TEMPLATE_CATEGORIES = CATEGORIES.filter((category) =>
  TEMPLATES.some((template) => template.category === category),
);

/** Returns the templates whose name or category matches `query`, grouped by category. */
export function getTemplateSections(
  selectedCategory: Category | null,
  query: string,
): TemplateSection[] {
  const isMatch = createTextMatcher(query);
  return (selectedCategory ? [selectedCategory] : TEMPLATE_CATEGORIES)
    .map((category) => ({
      category,
      templates: TEMPLATES.filter(
        (template) =>
          template.category === category &&
          isMatch(`${template.name} ${CATEGORY_LABELS[category]}`),
      ),
    }))
    .filter((section) => section.templates.length > 0);
}
