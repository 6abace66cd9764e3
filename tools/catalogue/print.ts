import { buildCatalogue } from './build';

const { templates, cards } = buildCatalogue();
console.log(JSON.stringify({ templates, cards }));
