// Metro gives a phone web streams, and zip.js needs them to load.
if (!globalThis.TransformStream) require('expo/virtual/streams');
