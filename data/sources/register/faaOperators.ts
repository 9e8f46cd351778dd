export interface FaaOperator {
  airlineId?: string;
  /** For a firm with no airline code. */
  operatorName?: string;
  /** The firm as the register spells it. */
  owner?: RegExp;
  /**
   * Model-compiled: the N-numbers and designators, as in `N301FR A20N`, that are this operator's
   * whoever owns them. Leased and regional aircraft are registered to someone else.
   */
  series?: RegExp;
}

/** The only owners whose names are kept, so no person's name can reach the table. */
export const FAA_OPERATORS: readonly FaaOperator[] = [
  {
    airlineId: 'SKW',
    owner: /^SKYWEST AIRLINES/,
    series: /^N(\d+SY E75L|6\d\dUX E75L|\d+SK CRJ[79]|\d+SW CRJ2)$/,
  },
  { airlineId: 'RPA', owner: /^REPUBLIC AIR(WAYS|LINE)/, series: /^N\d+(YX|JQ|HQ|RW) E(170|75.)$/ },
  { airlineId: 'ENY', series: /^N\d+(NN|DD) E75L$/ },
  { airlineId: 'JIA', owner: /^PSA AIRLINES/, series: /^N\d+(NN CRJ9|(PS|AE|EA|EG) CRJ7)$/ },
  { airlineId: 'PDT', owner: /^PIEDMONT AIRLINES/, series: /^N\d+AE E145$/ },
  { airlineId: 'EDV', owner: /^ENDEAVOR AIR INC/, series: /^N\d+(PQ|XJ|PX|GJ) CRJ9$/ },
  { airlineId: 'GJS', owner: /^GOJET/, series: /^N5\d\dGJ CRJ7$/ },
  { airlineId: 'ASH', owner: /^MESA AIRLINES/, series: /^N8\d3\d\d E75L$/ },
  { airlineId: 'UCA', series: /^N\d{5} E45X$/ },
  { airlineId: 'QXE', owner: /^HORIZON AIR IND/, series: /^N\d+QX E75L$/ },
  { airlineId: 'AWI', owner: /^AIR WISCONSIN/ },
  { airlineId: 'FFT', owner: /^FRONTIER AIRLINES/, series: /^N\d+FR A(320|321|20N|21N)$/ },
  { airlineId: 'NKS', owner: /^SPIRIT AIRLINES/, series: /^N\d+NK A(319|320|321|20N|21N)$/ },
  { airlineId: 'AAY', owner: /^ALLEGIANT AIR/, series: /^N\d+NV (A319|A320|B38M)$/ },
  { airlineId: 'HAL', owner: /^HAWAIIAN AIRLINES/, series: /^N\d+HA (A21N|A332|B712|B789)$/ },
  { airlineId: 'SCX', owner: /^SUN COUNTRY INC/, series: /^N\d+SY B73[89]$/ },
  { airlineId: 'MXY', owner: /^BREEZE AVIATION GROUP/, series: /^N\d+BZ (BCS3|E19[05])$/ },
  { airlineId: 'VXP', owner: /^AVELO/, series: /^N\d+(VL|XT) B73[78]$/ },
  { airlineId: 'VOI', series: /^N\d+VL A(319|320|321|20N|21N)$/ },
  { airlineId: 'GXA', series: /^N\d+GX A3(19|20|21)$/ },
  { airlineId: 'OAE', owner: /^OMNI AIR INT/, series: /^N8\d\dAX B772$/ },
  { airlineId: 'EAL', owner: /^EASTERN AIRLINES/, series: /^N\d+KW B7[67].$/ },
  { airlineId: 'JSX', owner: /^DELUX PUBLIC CHARTER/, series: /^N\d+JX E1[34]5$/ },
  { airlineId: 'VTE', owner: /^CORPORATE FLIGHT MANAGEMENT/ },
  { airlineId: 'KAP', owner: /^HYANNIS AIR SERVICE/ },
  { airlineId: 'FDX', owner: /^FEDERAL EXPRESS/, series: /^N\d+F[DE] (B77L|B763|B752|A306|MD11)$/ },
  { airlineId: 'UPS', owner: /^UNITED PARCEL/, series: /^N\d+UP (B7(4[48]|52|63)|A306|MD11)$/ },
  { airlineId: 'GTI', owner: /^ATLAS AIR INC/, series: /^N\d+(GT|MC|KZ) B7(4[48]|63|7L)$/ },
  { airlineId: 'CKS', owner: /^KALITTA AIR LLC/, series: /^N7\d\dCK B7(44|7[LW])$/ },
  { airlineId: 'KFS', owner: /^KALITTA CHARTERS LLC/ },
  { airlineId: 'KII', owner: /^KALITTA CHARTERS II/ },
  { airlineId: 'NCR', owner: /^NATIONAL AIR CARGO/, series: /^N\d+CA B7(44|7L)$/ },
  { airlineId: 'WGN', owner: /^WESTERN GLOBAL/, series: /^N\d+(SN|JN) MD11$/ },
  { airlineId: 'ABX', owner: /^ABX AIR/, series: /^N7\d\dAX B762$/ },
  { airlineId: 'ATN', owner: /^AIR TRANSPORT INTERNATIONAL/ },
  { airlineId: 'AJT', owner: /^AMERIJET INT/ },
  { airlineId: 'LYC', owner: /^LYNDEN AIR CARGO/ },
  { airlineId: 'NAC', owner: /^NORTHERN AIR CARGO/ },
  { airlineId: 'AMF', owner: /^AMERIFLIGHT/ },
  { airlineId: 'AIP', owner: /^ALPINE AVIATION INC/ },
  { airlineId: 'MRA', owner: /^MARTINAIRE AVIATION/ },
  { airlineId: 'BMJ', owner: /^BEMIDJI AVIATION/ },
  { airlineId: 'BRG', owner: /^BERING AIR INC/ },
  {
    airlineId: 'EJA',
    owner: /^NETJETS/,
    series: /^N\d+QS (C56X|C68[0A]|C700|CL35|CL60|GL..|E55P|E545)$/,
  },
  { airlineId: 'LXJ', owner: /^FLEXJET/, series: /^N\d+FX (CL3[05]|E55P|E545|E550|GLF[46])$/ },
  { airlineId: 'CNS', series: /^N\d+AF PC(12|24)$/ },
  { airlineId: 'JRE', series: /^N\d+JS (C25B|C56X|C680|C750)$/ },
  { airlineId: 'XOJ', series: /^N\d+XJ (CL3[05]|C750)$/ },
  { airlineId: 'JUS', owner: /^USA JET AIRLINES/ },
  { airlineId: 'LYM', owner: /^KEY LIME AIR/ },
  { airlineId: 'CSQ', owner: /^IBC AIRWAYS/ },
  { airlineId: 'AAL', owner: /^AMERICAN AIRLINES/ },
  { airlineId: 'DAL', owner: /^DELTA AIR ?LINES/ },
  { airlineId: 'UAL', owner: /^UNITED AIR ?LINES/ },
  { airlineId: 'SWA', owner: /^SOUTHWEST AIRLINES/ },
  { airlineId: 'JBU', owner: /^JETBLUE AIRWAYS/, series: /^N\d{3}JB E190$/ },
  { airlineId: 'ASA', owner: /^ALASKA AIRLINES/ },
  { operatorName: 'Amazon Air', series: /^N(\d+AZ B763|1\d{3}A B763|\d{4}A B738|\d{4}K A333)$/ },
  { operatorName: 'Kenmore Air', owner: /^KENMORE AIR HARBOR/ },
  { operatorName: 'Wheels Up', owner: /^WHEELS UP PARTNERS/ },
  { operatorName: 'Wright Air Service', owner: /^WRIGHT AIR SERVICE/ },
  { operatorName: 'Royal Air Freight', owner: /^ROYAL AIR FREIGHT/ },
  { operatorName: 'Air Methods', owner: /^AIR METHODS/ },
  { operatorName: 'Air Evac Lifeteam', owner: /^AIR EVAC EMS/ },
  { operatorName: 'PHI', owner: /^PHI (HEALTH|AVIATION)/ },
  { operatorName: 'Med-Trans', owner: /^MED-TRANS CORP/ },
  { operatorName: 'Metro Aviation', owner: /^METRO AVIATION INC/ },
  { operatorName: 'REACH Air Medical', owner: /^REACH AIR MEDICAL/ },
  { operatorName: 'Life Flight Network', owner: /^LIFE FLIGHT NETWORK/ },
  { operatorName: 'Temsco Helicopters', owner: /^TEMSCO HELICOPTERS/ },
  { operatorName: 'Grant Aviation', owner: /^GRANT AVIATION/ },
  { operatorName: 'Guardian Flight', owner: /^GUARDIAN FLIGHT/ },
];

/** The brand on a regional jet that one of these airlines owns and a partner flies. */
export const REGIONAL_BRANDS: Record<string, string> = {
  AAL: 'American Eagle',
  DAL: 'Delta Connection',
  UAL: 'United Express',
  ASA: 'Alaska SkyWest',
};
