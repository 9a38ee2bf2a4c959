export interface Source {
  fileName: string;
  url: string;
  sha256: string;
}

function pinGitHubFile(repository: string, commit: string, path: string, sha256: string): Source {
  return {
    fileName: path.slice(path.lastIndexOf('/') + 1),
    url: `https://raw.githubusercontent.com/${repository}/${commit}/${path}`,
    sha256,
  };
}

/** These files belong to their publishers and are never committed; see docs/data.md. */
export const SOURCES = {
  faults: pinGitHubFile(
    'GEMScienceTools/gem-global-active-faults',
    '56816508ad92fd6846dad1163b1c8c01376a2cd1',
    'geojson/gem_active_faults_harmonized.geojson',
    '37babb516edfac22b5ae91744495d8546b3ae4676b4d4f68cc77da8222df20e1',
  ),
  hazard: pinGitHubFile(
    'muhammedsural/TSC2018_Design',
    '3c0b1c8e859baa88a5fbcb7ea730597a59922475',
    'src/TSC/Resource/AFAD_TDTH_parametre.csv',
    '407310399ded25eca58b8965a3e78207837075e363affbb629193c8bc9283c76',
  ),
  earthquakes: pinGitHubFile(
    'taobrienlbl/advanced_earth_science_data_analysis',
    'ca44c741d9efc6b12a7528d2029d3732ddbaaa1c',
    'content/lessons/05_multidimensional_arrays_also_plotting/data/usgs_major_earthquakes_1900-2023.csv',
    'aedf0d387e6ca045b778a4f05836693d63bbbbab3365d4db1067f33b90aa69cc',
  ),
  disputed: pinGitHubFile(
    'nvkelso/natural-earth-vector',
    'ca96624a56bd078437bca8184e78163e5039ad19',
    'geojson/ne_10m_admin_0_disputed_areas.geojson',
    '9cafef8b7dfb6b164dc58f218f981f4ace9f716f6c03795d4c62d1ac9f3d50f5',
  ),
};

export type SourceName = keyof typeof SOURCES;
