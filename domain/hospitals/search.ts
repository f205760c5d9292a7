import {pinyin} from 'pinyin-pro';
import type {SearchHit} from '../home/schemas';
import {localizeText, type CatalogueText, type Language} from '../language';
import {createSearchIndex, normalizeSearchText} from '../search';
import {getSearchTerms} from '../searchTerms';
import type {Specialty} from './schemas';

export interface SearchableHospital {
  id: string;
  name: CatalogueText;
  district: CatalogueText;
}

export interface SearchableDoctor {
  id: string;
  departmentId: string;
  name: CatalogueText;
  specialty: CatalogueText | null;
  department: CatalogueText;
  hospital: SearchableHospital;
}

const HONORIFIC = /^dr\b\.?|(医生|大夫)$/i;
const PINYIN_INITIALS = /^[A-Z]{1,4}$/;

/** Some characters have their own reading as a surname: 曾 is Zeng, not ceng. */
const getPersonSearchTerms = (name: CatalogueText): string[] => {
  const options = {surname: 'head', toneType: 'none', v: true} as const;
  return [
    ...getSearchTerms(name),
    pinyin(name.zh, options),
    pinyin(name.zh, {...options, pattern: 'first'}),
  ];
};

const getDoctorSearchTerms = ({
  name,
  department,
  specialty,
}: SearchableDoctor) =>
  [
    ...getPersonSearchTerms(name),
    ...getSearchTerms(department),
    ...(specialty ? getSearchTerms(specialty) : []),
  ].map(normalizeSearchText);

const groupSpecialties = (doctors: SearchableDoctor[]) => {
  const groups = new Map<
    string,
    {name: CatalogueText; hospitalIds: Set<string>}
  >();
  for (const {department: name, hospital} of doctors) {
    const group = groups.get(name.zh) ?? {name, hospitalIds: new Set()};
    group.hospitalIds.add(hospital.id);
    groups.set(name.zh, group);
  }
  return [...groups.values()].sort(
    (a, b) => b.hospitalIds.size - a.hospitalIds.size,
  );
};

/** Imports the pinyin dictionary, so the app must not import this module. */
export const createDirectoryIndex = (
  hospitals: SearchableHospital[],
  doctors: SearchableDoctor[],
) => {
  const searchHospitals = createSearchIndex(hospitals, ({name, district}) => [
    ...getSearchTerms(name),
    ...getSearchTerms(district),
  ]);
  const searchDoctors = createSearchIndex(
    doctors.map(doctor => ({...doctor, terms: getDoctorSearchTerms(doctor)})),
    ({terms}) => terms,
  );

  const specialties = groupSpecialties(doctors);

  /** Results are sorted by time, not relevance, so loose matches are dropped if close ones exist. */
  const findDoctors = (rawQuery: string): SearchableDoctor[] => {
    const query = rawQuery.replace(HONORIFIC, '');
    const matches = searchDoctors(query);
    const phrase = normalizeSearchText(query);
    // Initials also occur inside unrelated pinyin: `gk` (骨科) is in `manxingkesou`.
    const isCloseMatch = PINYIN_INITIALS.test(phrase)
      ? (term: string) => term.startsWith(phrase)
      : (term: string) => term.includes(phrase);
    const closeMatches = matches.filter(({terms}) => terms.some(isCloseMatch));
    return closeMatches.length > 0 ? closeMatches : matches;
  };

  return {
    listSpecialties: (language: Language): Specialty[] =>
      specialties.map(({name, hospitalIds}) => ({
        id: name.zh,
        name: localizeText(name, language),
        hospitalCount: hospitalIds.size,
      })),

    /** An empty `query` or `district` matches every doctor. */
    findDoctorIds: (query: string, district: string): string[] =>
      findDoctors(query)
        .filter(
          ({hospital}) =>
            !district || Object.values(hospital.district).includes(district),
        )
        .map(({id}) => id),

    findHospitalHits: (query: string, language: Language): SearchHit[] =>
      searchHospitals(query).map(({id, name, district}) => ({
        kind: 'hospital',
        id,
        title: localizeText(name, language),
        subtitle: localizeText(district, language),
      })),

    findDoctorHits: (query: string, language: Language): SearchHit[] =>
      findDoctors(query).map(
        ({id, departmentId, name, department, hospital}) => ({
          kind: 'doctor',
          id: departmentId,
          doctorId: id,
          title: localizeText(name, language),
          subtitle: `${localizeText(department, language)} · ${localizeText(hospital.name, language)}`,
        }),
      ),
  };
};

export type DirectoryIndex = ReturnType<typeof createDirectoryIndex>;
