import type { Lineage } from '../tirthankaras';
import { type LunarDate, sud, vad } from './rule';

/** A row for each Tirthankar, in order: conception, birth, diksha, kevaljnana and moksha. */
// prettier-ignore
export const kalyanakDates: Record<Lineage, readonly (readonly LunarDate[])[]> = {
  digambar: [
    [vad('ashadha', 2), vad('chaitra', 9), vad('chaitra', 9), vad('phalguna', 11), vad('magha', 14)], // 1
    [vad('jyeshtha', 15), sud('magha', 10), sud('magha', 9), sud('pausha', 11), sud('chaitra', 5)], // 2
    [sud('phalguna', 8), sud('kartika', 15), sud('margashirsha', 15), vad('kartika', 4), sud('chaitra', 6)], // 3
    [sud('vaishakha', 6), sud('magha', 12), sud('magha', 12), sud('pausha', 14), sud('vaishakha', 6)], // 4
    [sud('shravana', 2), sud('chaitra', 11), sud('vaishakha', 9), sud('chaitra', 11), sud('chaitra', 11)], // 5
    [vad('magha', 6), vad('kartika', 13), vad('kartika', 13), sud('chaitra', 15), vad('phalguna', 4)], // 6
    [sud('bhadrapada', 6), sud('jyeshtha', 12), sud('jyeshtha', 12), vad('phalguna', 6), vad('phalguna', 7)], // 7
    [vad('chaitra', 5), vad('pausha', 11), vad('pausha', 11), vad('phalguna', 7), vad('phalguna', 7)], // 8
    [vad('phalguna', 9), sud('margashirsha', 1), sud('margashirsha', 1), sud('kartika', 2), sud('bhadrapada', 8)], // 9
    [vad('chaitra', 8), vad('magha', 12), vad('magha', 12), vad('pausha', 14), sud('ashvina', 8)], // 10
    [vad('jyeshtha', 6), vad('phalguna', 11), vad('phalguna', 11), vad('magha', 15), sud('shravana', 15)], // 11
    [vad('ashadha', 6), vad('phalguna', 14), vad('phalguna', 14), sud('magha', 2), sud('bhadrapada', 14)], // 12
    [vad('jyeshtha', 10), sud('magha', 4), sud('magha', 4), sud('magha', 6), vad('ashadha', 8)], // 13
    [vad('kartika', 1), vad('jyeshtha', 12), vad('jyeshtha', 12), vad('chaitra', 15), vad('chaitra', 15)], // 14
    [vad('vaishakha', 13), sud('magha', 13), sud('magha', 13), sud('pausha', 15), sud('jyeshtha', 4)], // 15
    [vad('bhadrapada', 7), vad('jyeshtha', 14), vad('jyeshtha', 14), sud('pausha', 10), vad('jyeshtha', 14)], // 16
    [vad('shravana', 10), sud('vaishakha', 1), sud('vaishakha', 1), sud('chaitra', 3), sud('vaishakha', 1)], // 17
    [sud('phalguna', 3), sud('margashirsha', 14), sud('margashirsha', 10), sud('kartika', 12), vad('chaitra', 15)], // 18
    [sud('chaitra', 1), sud('margashirsha', 11), sud('margashirsha', 11), vad('pausha', 2), sud('phalguna', 5)], // 19
    [vad('shravana', 2), vad('vaishakha', 10), vad('vaishakha', 10), vad('vaishakha', 9), vad('phalguna', 12)], // 20
    [vad('ashvina', 2), vad('ashadha', 10), vad('ashadha', 10), sud('margashirsha', 11), vad('vaishakha', 14)], // 21
    [sud('kartika', 6), sud('shravana', 6), sud('shravana', 6), sud('ashvina', 1), sud('ashadha', 7)], // 22
    [vad('vaishakha', 2), vad('pausha', 11), vad('pausha', 11), vad('chaitra', 4), sud('shravana', 7)], // 23
    [sud('ashadha', 6), sud('chaitra', 13), vad('margashirsha', 10), sud('vaishakha', 10), vad('kartika', 15)], // 24
  ],
  shwetambar: [
    [vad('ashadha', 4), vad('chaitra', 8), vad('chaitra', 8), vad('phalguna', 11), vad('magha', 13)], // 1
    [sud('vaishakha', 13), sud('magha', 8), sud('magha', 9), sud('pausha', 11), sud('chaitra', 5)], // 2
    [sud('phalguna', 8), sud('margashirsha', 14), sud('margashirsha', 15), vad('kartika', 5), sud('chaitra', 5)], // 3
    [sud('vaishakha', 4), sud('magha', 2), sud('magha', 12), sud('pausha', 14), sud('vaishakha', 8)], // 4
    [sud('shravana', 2), sud('vaishakha', 8), sud('vaishakha', 9), sud('chaitra', 11), sud('chaitra', 9)], // 5
    [vad('magha', 6), vad('kartika', 12), vad('kartika', 13), sud('chaitra', 15), vad('margashirsha', 11)], // 6
    [vad('bhadrapada', 8), sud('jyeshtha', 12), sud('jyeshtha', 13), vad('phalguna', 6), vad('phalguna', 7)], // 7
    [vad('chaitra', 5), vad('pausha', 12), vad('pausha', 13), vad('phalguna', 7), vad('bhadrapada', 7)], // 8
    [vad('phalguna', 9), vad('margashirsha', 5), vad('margashirsha', 6), sud('kartika', 3), sud('bhadrapada', 9)], // 9
    [vad('vaishakha', 6), vad('magha', 12), vad('magha', 12), vad('pausha', 14), vad('vaishakha', 2)], // 10
    [vad('jyeshtha', 6), vad('phalguna', 12), vad('phalguna', 13), vad('magha', 15), vad('shravana', 3)], // 11
    [sud('jyeshtha', 9), vad('phalguna', 14), vad('phalguna', 15), sud('magha', 2), sud('ashadha', 14)], // 12
    [sud('vaishakha', 12), sud('magha', 3), sud('magha', 4), sud('pausha', 6), vad('ashadha', 7)], // 13
    [vad('shravana', 7), vad('vaishakha', 13), vad('vaishakha', 14), vad('vaishakha', 14), sud('chaitra', 5)], // 14
    [sud('vaishakha', 7), sud('magha', 3), sud('magha', 13), sud('pausha', 15), sud('jyeshtha', 5)], // 15
    [vad('bhadrapada', 7), vad('jyeshtha', 13), vad('jyeshtha', 14), sud('pausha', 9), vad('jyeshtha', 13)], // 16
    [vad('shravana', 9), vad('vaishakha', 14), vad('vaishakha', 5), sud('chaitra', 3), vad('vaishakha', 1)], // 17
    [sud('phalguna', 2), sud('margashirsha', 10), sud('margashirsha', 11), sud('kartika', 12), sud('margashirsha', 10)], // 18
    [sud('phalguna', 4), sud('margashirsha', 11), sud('margashirsha', 11), sud('margashirsha', 11), sud('phalguna', 12)], // 19
    [sud('shravana', 15), vad('jyeshtha', 8), sud('phalguna', 12), vad('phalguna', 12), vad('jyeshtha', 9)], // 20
    [sud('ashvina', 15), vad('shravana', 8), vad('ashadha', 9), sud('margashirsha', 11), vad('vaishakha', 10)], // 21
    [vad('kartika', 12), sud('shravana', 5), sud('shravana', 6), vad('ashvina', 15), sud('ashadha', 8)], // 22
    [vad('chaitra', 4), vad('pausha', 10), vad('pausha', 11), vad('chaitra', 4), sud('shravana', 8)], // 23
    [sud('ashadha', 6), sud('chaitra', 13), vad('margashirsha', 10), sud('vaishakha', 10), vad('kartika', 15)], // 24
  ],
};
