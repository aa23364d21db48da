import { createAccountService } from './account/accountService';
import { createSessionClosure } from './account/sessionClosure';
import { createAnalysisQueue } from './analysisQueue';
import { createApiClient } from './apiClient';
import { createAuthService } from './auth';
import { createCaptureService } from './captures';
import { createLiveUpdates } from './community/liveUpdates';
import { createModerationService } from './community/moderation';
import { createStarsService } from './community/stars';
import { createTwinService } from './community/twins';
import { createConnectivityService } from './connectivity';
import { createDuelService } from './duels';
import { createDataExport } from './export/dataExport';
import { createFaceAnalyzer } from './faceAnalyzer';
import { createLipstickService } from './lipstick';
import { createMoodReplacement } from './moodReplacement';
import { createNoteService } from './notes';
import { createCaptureFiles } from './records/captureFiles';
import { createRecordRepository } from './records/recordRepository';
import { createSessionService } from './session';
import { createSettingsService } from './settings';
import { createSyncService } from './sync/syncService';

/**
 * The device capabilities that an entry point hands in.
 *
 * @typedef {ReturnType<typeof import('./native/createNativeAdapters').createNativeAdapters>} Adapters
 * @typedef {ReturnType<typeof createServices>} Services
 */

/**
 * Builds every service once. Each factory picks its dependencies by name from
 * the adapters and the services before it.
 *
 * @param {Adapters} adapters
 */
export function createServices(adapters) {
  const services = { adapters };
  const getDependencies = () => ({ ...adapters, ...services });

  services.settings = createSettingsService(getDependencies());
  services.session = createSessionService(getDependencies());
  services.connectivity = createConnectivityService(getDependencies());
  services.api = createApiClient(getDependencies());
  services.faceAnalyzer = createFaceAnalyzer(getDependencies());
  services.lipstick = createLipstickService(getDependencies());
  services.captureFiles = createCaptureFiles(getDependencies());
  services.records = createRecordRepository(getDependencies());
  services.captures = createCaptureService(getDependencies());
  services.analysis = createAnalysisQueue(getDependencies());
  services.sync = createSyncService(getDependencies());
  services.sessionClosure = createSessionClosure(getDependencies());
  services.auth = createAuthService(getDependencies());
  services.account = createAccountService(getDependencies());
  services.dataExport = createDataExport(getDependencies());
  services.notes = createNoteService(getDependencies());
  services.stars = createStarsService(getDependencies());
  services.moderation = createModerationService(getDependencies());
  services.twins = createTwinService(getDependencies());
  services.liveUpdates = createLiveUpdates(getDependencies());
  services.moodReplacement = createMoodReplacement(getDependencies());
  services.duels = createDuelService(getDependencies());

  return {
    ...services,

    /** Reads device storage. Call it before any other method. */
    async load() {
      await Promise.all([
        services.settings.load(),
        services.session.load(),
        services.records.load(),
        services.auth.load(),
      ]);
      await services.sessionClosure.load();
      await services.sync.load();
    },

    /** Starts the background workers and returns the function that stops them. */
    start() {
      const stopFunctions = [
        services.connectivity.start(),
        services.analysis.start(),
        services.moodReplacement.start(),
        services.sync.start(),
        services.sessionClosure.start(),
      ];
      return () => stopFunctions.forEach(stop => stop());
    },
  };
}
