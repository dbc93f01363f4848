// The package ships no types.
declare module 'osrm-text-instructions' {
  export default function createInstructionCompiler(apiVersion: 'v5'): {
    compile(language: string, step: object): string;
    getWayName(language: string, step: object): string;
  };
}
