import * as z from 'zod';

// zod otherwise compiles parsers with `new Function`, which the Content-Security-Policy
// reports as a violation. This module must be evaluated before any schema is created.
z.config({jitless: true});
