/** Owners that hold aircraft for an airline. Part-out firms and manufacturers do not match. */
export const LESSORS = /TRUST|LEASING|OWNER|^(ALC|AIRCOL|BC2|NAVIGATOR) /;

export interface FaaRule {
  /** The airline as the register spells it, slips included. */
  owner?: RegExp;
  /** The types that it flies, each with the N-numbers that mark a leased aircraft as its own. */
  types: Record<string, RegExp>;
  /** Still registered to the airline, but bought for spares or retired. */
  except?: RegExp;
}

export const FAA_RULES: Record<string, FaaRule> = {
  AAL: {
    owner: /^AMERICAN AIRLINES/,
    types: {
      A319: /^N(7\d\d(UW|US)|8\d\dAW|[4589]0\d\d[A-Z]?|\d\d0\d\d)$/,
      A320: /^N(1\d\d(UW|US|HQ)|6\d\dAW)$/,
      A321: /^N\d{3}(A[AMNUY]|NN|U[SWY])$/,
      A21N: /^N\d{3}(A[ALMN]|UW|NY)$/,
      B738: /^N([89]\d\d[AN]N|3\d\dP[A-Z])$/,
      B38M: /^N3\d\d[R-V][A-Z]$/,
      B772: /^N7\d\dA[JN]$/,
      B77W: /^N7\d\dAN$/,
      B788: /^N8\d\d(A[ALNXY]|B[A-Z])$/,
      B789: /^N8\d\d(A[AN]|M[CD])$/,
    },
    except: /^N302SA$/,
  },
  DAL: {
    owner: /^DELTA AIR ?LI?NES/,
    types: {
      BCS1: /^N1\d\dD[QU]$/,
      BCS3: /^N3\d\dDU$/,
      A319: /^N3\d\dNB$/,
      A320: /^N3\d\dNW$/,
      A321: /^N[13]\d\dD[A-Z]$/,
      A21N: /^N[5-7]\d\dD[A-Z]$/,
      A332: /^N8\d\dNW$/,
      A333: /^N8\d\dNW$/,
      A339: /^N4\d\dD[XZ]$/,
      A359: /^N5\d\dD[NZ]$/,
      B712: /^N\d{3}AT$/,
      B738: /^N3\d\dD[AN]$/,
      B739: /^N[89]\d\dD[NUZ]$/,
      B752: /^N6\d\dD[LN]$/,
      B753: /^N5\d\dNW$/,
      B763: /^N1\d\dD[NZ]$/,
      B764: /^N8\d\dMH$/,
    },
    except: /BC$/,
  },
  UAL: {
    owner: /^UNITED AIR ?LINES/,
    types: {
      A319: /^N(8\d\dUA|48\d\dU)$/,
      A320: /^N4\d\dUA$/,
      A21N: /^N\d\d[456]\d\d$/,
      B737: /^N\d\d7\d\d$/,
      B738: /^N\d\d[25]\d\d$/,
      B739: /^N\d\d[48]\d\d$/,
      B38M: /^N\d{5}$/,
      B39M: /^N\d{5}$/,
      B752: /^N\d\d1\d\d$/,
      B753: /^N\d\d8\d\d$/,
      B763: /^N6\d\dUA$/,
      B764: /^N\d\d0\d\d$/,
      B772: /^N[27]\d\dUA$/,
      B77W: /^N2\d{3}U$/,
      B788: /^N\d\d9\d\d$/,
      B789: /^N\d{5}$/,
      B78X: /^N\d{5}$/,
    },
    except: /^N5\d\dUA$/,
  },
  SWA: {
    owner: /^SOUTHWEST AIRLINES/,
    types: {
      B737: /^N(\d{3}WN|7[78]\d\d[A-P])$/,
      B738: /^N8[356]\d\d[A-Z]$/,
      B38M: /^N8[7-9]\d\d[A-Z]$/,
    },
  },
  JBU: {
    owner: /^JET ?B(LU|UL)E/,
    types: {
      BCS3: /^N3\d{3}J$/,
      A320: /^N\d{3}J[BLT]$/,
      A321: /^N9\d\dJ[BT]$/,
      A21N: /^N[24]\d{3}J$/,
    },
  },
  // With Horizon Air. Hawaiian Airlines is a brand of its own, but its 787s now fly as Alaska.
  ASA: {
    owner: /^(ALASKA AIRLINES|HORIZON AIR IND|HAWAIIAN AIRLINES)/,
    types: {
      B737: /^N6\d\dAS$/,
      B738: /^N5\d\dAS$/,
      B739: /^N[24]\d\dA[KS]$/,
      B38M: /^N8\d\dAK$/,
      B39M: /^N[79]\d\dA[KL]$/,
      B789: /^N78\dHA$/,
      E75L: /^N6\d\dQX$/,
    },
  },
  // These three keep part of their fleets on the US register, always through a lessor.
  AMX: {
    types: {
      B738: /^N\d{3}AM$/,
      B38M: /^N\d{3}AM$/,
      B39M: /^N\d{3}AM$/,
      B788: /^N\d{3}AM$/,
      B789: /^N\d{3}AM$/,
    },
  },
  AVA: {
    types: {
      A319: /^N\d{3}AV$/,
      A320: /^N\d{3}AV$/,
      A20N: /^N\d{3}AV$/,
      A332: /^N33\dQT$/,
      A333: /^N33\dQT$/,
      B788: /^N\d{3}AV$/,
    },
  },
  LAN: { types: { B763: /^N[45]\d\dLA$/ } },
};
