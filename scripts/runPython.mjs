import { runPython } from './python.mjs';

runPython(process.argv.slice(2));
