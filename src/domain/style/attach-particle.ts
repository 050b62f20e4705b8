import { hasBatchim, josa } from 'es-hangul';

/**
 * The particles and copula forms that depend on the noun's last sound, as
 * `[after a consonant, after a vowel]`. Each is matched as a prefix, in this order.
 */
const ALTERNATING_FORMS: readonly (readonly [string, string])[] = [
  ['은', '는'],
  ['을', '를'],
  ['과', '와'],
  ['이에요', '예요'],
  ['이었', '였'],
  ['이어', '여'],
  ...[...'나라란랑든야다며고지죠니면네냐거던'].map((form) => [`이${form}`, form] as const),
];

const DIRECTION_PARTICLE = /^으?로/;

/** Appends `particle`, a run of particles or a copula written for another noun, to `noun`. */
export function attachParticle(noun: string, particle: string): string {
  if (particle === '이' || particle === '가') return josa(noun, '이/가');
  if (DIRECTION_PARTICLE.test(particle)) {
    return josa(noun, '으로/로') + particle.replace(DIRECTION_PARTICLE, '');
  }
  for (const forms of ALTERNATING_FORMS) {
    const writtenForm = forms.find((form) => particle.startsWith(form));
    if (writtenForm !== undefined) {
      return noun + forms[hasBatchim(noun) ? 0 : 1] + particle.slice(writtenForm.length);
    }
  }
  return noun + particle;
}
